// One browser context stands for one phone: its storage, network and clock.

const LAUNCH_TIMEOUT_MS = 120_000;
const METRO_SOCKET_URL = /\/(hot|message)$/;

const networksByContext = new WeakMap();

function waitForLaunch(page) {
  return page.getByRole("heading").first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

// Chromium's offline emulation leaves open WebSockets connected, so they are proxied.
async function proxyApiSockets(context) {
  const network = { isOffline: false, sockets: [] };
  networksByContext.set(context, network);

  await context.routeWebSocket(/\/socket\.io\//, async (socket) => {
    if (network.isOffline) await socket.close();
    else network.sockets.push(socket, socket.connectToServer());
  });
}

/** Creates a browser context whose app uses the server at `apiUrl`, signed in with `token`. */
export async function createDevice(browser, { appUrl, apiUrl, token, storage, time, ...options }) {
  const { origin } = new URL(appUrl);
  const entries = { "yerime.dev.apiUrl": apiUrl, "yerime.dev.sessionToken": token, ...storage };
  const localStorage = Object.entries(entries)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    ...options,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });

  // Chromium treats a page that started offline as public, and asks before it reaches the server.
  await context.grantPermissions(["local-network-access"], { origin });
  if (time) await context.clock.install({ time });
  await proxyApiSockets(context);
  // Against a running preview, saving a file must not reload the page under test.
  await context.routeWebSocket(METRO_SOCKET_URL, () => {});
  return context;
}

/** Starts the app, from the deep link `yerime://{path}` if `path` is given. */
export async function launchApp(page, path) {
  await page.goto(path ? `/#${path}` : "/");
  await waitForLaunch(page);
}

/** Ends the app and starts it again with the same storage. It also works while offline. */
export async function restartApp(page, path) {
  await page.goto("about:blank");
  await launchApp(page, path);
}

/** Opens `yerime://{path}` in the running app. */
export async function openDeepLink(page, path) {
  await page.goto(`/#${path}`);
}

export async function openTab(page, name) {
  await page.getByRole("tab", { name: new RegExp(`^${name}`) }).click();
}

/** Sends the app to the background and brings it back. */
export function foregroundApp(page) {
  return page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
}

// A phone has the app's own files installed, so they stay available without a network.
async function serveAppFile(route) {
  await route.fulfill({ response: await route.fetch() });
}

export async function goOffline(page) {
  const context = page.context();
  const network = networksByContext.get(context);

  network.isOffline = true;
  await context.route("/**", serveAppFile);
  await context.setOffline(true);
  await Promise.all(network.sockets.splice(0).map((socket) => socket.close()));
}

export async function goOnline(page) {
  const context = page.context();

  networksByContext.get(context).isOffline = false;
  await context.setOffline(false);
  await context.unroute("/**", serveAppFile);
}
