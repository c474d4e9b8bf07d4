import { getStateFromPath } from "@react-navigation/native";

import { STACK_SCREENS_BY_SESSION_STATUS } from "@/app/navigation/stackScreens";
import { TAB_SCREENS } from "@/app/navigation/tabScreens";

const LINK_PATH_PATTERN = /^yerime:\/\/([\w/-]+)(?:[?#]|$)/;
const UUID_PATTERN = "[0-9a-f-]{36}";

// Any app can send a link, so a parameter must be a UUID and a query string is ignored.
const LINKING_CONFIG = {
  screens: Object.fromEntries(
    [...TAB_SCREENS, ...STACK_SCREENS_BY_SESSION_STATUS.active]
      .filter(({ path }) => path)
      .map(({ name, path }) => [name, path.replace(/:\w+/g, `$&(${UUID_PATTERN})`)]),
  ),
};

/**
 * Returns the route that `url` opens, or null if it names none.
 *
 * @returns {{ name: string, params?: object, isTab: boolean } | null}
 */
export function resolveDeepLink(url) {
  const path = LINK_PATH_PATTERN.exec(url)?.[1];
  const route = path && getStateFromPath(path, LINKING_CONFIG)?.routes[0];
  if (!route) return null;

  const isTab = TAB_SCREENS.some(({ name }) => name === route.name);
  return { name: route.name, params: route.params, isTab };
}
