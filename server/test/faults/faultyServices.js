import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { pipeline } from "node:stream";
import { json } from "node:stream/consumers";
import pg from "pg";
import { onTestFinished } from "vitest";
import { databaseUrl } from "../support/testServer.js";

/** Returns a `promise` and the function that resolves it. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

/** Listens on loopback for the rest of the test. */
async function listenOnLoopback(server) {
  const sockets = new Set();
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  server.on("connection", (socket) => sockets.add(socket.on("error", () => socket.destroy())));
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    server.close();
    dropConnections();
  });
  return { host: `127.0.0.1:${server.address().port}`, sockets, dropConnections };
}

/** Starts a TCP server that accepts connections and never answers. */
export function startUnresponsiveServer() {
  return listenOnLoopback(net.createServer());
}

/**
 * Starts a gorush stand-in. It awaits `getStatus(requestCount)` for each request, and adds the
 * tokens to `deliveredTokens` if that is 200.
 */
export async function startPushGateway({ getStatus = () => 200 } = {}) {
  const gateway = { requestCount: 0, deliveredTokens: [], getStatus };
  const server = http.createServer(async (request, response) => {
    const body = await json(request).catch(() => undefined);
    if (!body) return;

    gateway.requestCount += 1;
    response.statusCode = await gateway.getStatus(gateway.requestCount);
    if (response.statusCode === 200) {
      gateway.deliveredTokens.push(...body.notifications.flatMap(({ tokens }) => tokens));
    }
    response.end(JSON.stringify({ logs: [] }));
  });
  const { host } = await listenOnLoopback(server);
  return Object.assign(gateway, { url: `http://${host}` });
}

/** Starts a TCP proxy to the test file's database, which a test can take down and bring back. */
export async function startDatabaseProxy() {
  const { host, port } = new pg.Client(databaseUrl);
  let isAvailable = true;
  const proxy = await listenOnLoopback(
    net.createServer((socket) => {
      if (isAvailable) pipeline(socket, net.connect(port, host), socket, () => socket.destroy());
      else socket.destroy();
    }),
  );

  return {
    url: Object.assign(new URL(databaseUrl), { host: proxy.host }).href,
    startOutage() {
      isAvailable = false;
      proxy.dropConnections();
    },
    /** Stops forwarding on the open connections without closing them. */
    freezeConnections() {
      proxy.sockets.forEach((socket) => socket.unpipe());
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
