import { renderScreen } from "./renderScreen";

/** Renders `element` as the only content of a screen, with the app's providers. */
export function renderElement(element) {
  return renderScreen(function ElementScreen() {
    return element;
  });
}
