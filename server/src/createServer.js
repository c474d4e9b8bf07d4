import { once } from "node:events";
import http from "node:http";
import { createApp } from "./http/createApp.js";
import { createRealtime } from "./realtime/createRealtime.js";
import { startTasks } from "./tasks/startTasks.js";

// Longer than the 60 s after which common proxies close an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_INTERVAL_MS = 50;

/**
 * Creates the HTTP and socket server.
 *
 * @param {{ pool, clock, logger, config, mailer, pushGateway, receiptValidators }} baseDependencies
 * @param {{ createMiddleware?: (dependencies) => import("express").Handler[] }} [options] Adds
 *   handlers that openapi.yaml does not govern.
 */
export function createServer(baseDependencies, { createMiddleware = () => [] } = {}) {
  const { io, realtime } = createRealtime(baseDependencies);
  const dependencies = { ...baseDependencies, realtime };
  const app = createApp(dependencies, createMiddleware(dependencies));
  const httpServer = http.createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  io.attach(httpServer);
  let tasks;

  return {
    dependencies,

    /** Listens on `config.host` and `config.port`; resolves with the server's URL. */
    async listen() {
      const { host, port } = dependencies.config;
      await once(httpServer.listen(port, host), "listening");
      return `http://${host.includes(":") ? `[${host}]` : host}:${httpServer.address().port}`;
    },

    startTasks() {
      tasks = startTasks(dependencies);
    },

    /** Stops accepting work, waits for the running requests and tasks, and ends the pool. */
    async close() {
      // A keep-alive connection would otherwise stay open after its last response.
      const timer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_INTERVAL_MS);
      await Promise.all([io.close(), tasks?.stop()]);
      clearInterval(timer);
      await dependencies.pool.end();
    },
  };
}
