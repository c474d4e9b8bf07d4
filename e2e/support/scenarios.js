import { goOffline, goOnline } from "./device.js";
import { expect, test } from "./fixtures.js";
import { STATE_INSPECTORS } from "./stateInspectors.js";

const SERVER_ERROR_RESPONSE = {
  status: 500,
  contentType: "application/problem+json",
  json: { status: 500, code: "internal_error", title: "Internal error", detail: "Simulated." },
};

/** Keeps the app's request timeout from ending a loading state that is still being inspected. */
function disableRequestTimeout() {
  Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set() {} });
}

/** Leaves the requests that `matchesUrl` selects pending until `fail()`, then answers with 500. */
function createFaultInjector(matchesUrl) {
  let fail;
  const failure = new Promise((resolve) => (fail = resolve));

  async function install(page) {
    await page.addInitScript(disableRequestTimeout);
    await page.route(matchesUrl, (route) =>
      failure.then(() => route.fulfill(SERVER_ERROR_RESPONSE)),
    );
  }

  return { install, fail };
}

async function inspectRequestStates(page, faultInjector, inspectState) {
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await inspectState("loading");

  const retryButton = page.getByRole("button", { name: "Retry" }).first();
  faultInjector.fail();
  await expect(retryButton).toBeVisible();
  await inspectState("error");

  await expect(retryButton).toBeVisible();
  await page.unrouteAll({ behavior: "wait" });
  await retryButton.click();
}

async function inspectOfflineState(page, inspectState) {
  const offlineBar = page.getByRole("status").filter({ hasText: /offline/i });

  await goOffline(page);
  await expect(offlineBar).toBeVisible();
  await inspectState("offline");

  await goOnline(page);
  await expect(offlineBar).toBeHidden();
}

/**
 * Declares the states of one screen for `npm run screenshots` and the accessibility tests. They
 * are visited in one page load: loading, error, loaded, offline, then `states`.
 *
 * @param {string} name
 * @param {object} scenario
 * @param {Function} [scenario.setUp] Receives `{ server, createUser, advanceTimeTo }` and returns
 *   `data`: `{ user?, path?, appOptions? }` for `openApp`, plus anything that later steps need.
 * @param {Function} [scenario.navigate] `(page, data)`: reaches the screen after the launch.
 * @param {Function} scenario.getContent `(page, data)`: a locator that is visible once loaded.
 * @param {RegExp} [scenario.requestPath] The API path that the screen waits for. It adds the
 *   loading and error states.
 * @param {boolean} [scenario.hasOfflineState] Defaults to whether there is a `requestPath`.
 * @param {Record<string, Function>} [scenario.states] `(page, data)` by state name: each leads
 *   from the previous state to its own and waits for it.
 */
export function defineScenario(name, scenario) {
  const { setUp, navigate, getContent, requestPath, states = {} } = scenario;
  const { hasOfflineState = Boolean(requestPath) } = scenario;

  test(name, async ({ server, createUser, openApp, advanceTimeTo }, { project }) => {
    const data = (await setUp?.({ server, createUser, advanceTimeTo })) ?? {};
    const faultInjector = createFaultInjector(
      (url) => url.origin === server.url && requestPath.test(url.pathname),
    );
    const page = await openApp(data.user, {
      path: data.path,
      beforeLaunch: requestPath && faultInjector.install,
      ...data.appOptions,
    });
    const inspectState = (state) => STATE_INSPECTORS[project.name](page, `${name}.${state}`);

    await navigate?.(page, data);
    if (requestPath) await inspectRequestStates(page, faultInjector, inspectState);

    await expect(getContent(page, data)).toBeVisible();
    await inspectState("loaded");
    if (hasOfflineState) await inspectOfflineState(page, inspectState);

    for (const [state, enterState] of Object.entries(states)) {
      await enterState(page, data);
      await inspectState(state);
    }
  });
}
