import { ApiError } from "../http/apiError.js";
import { API_DOCUMENT } from "../http/openapi.js";
import { createProblem } from "../http/problems.js";
import { compileValidator } from "../http/schemaValidation.js";
import { authenticateSession } from "../modules/auth/sessionService.js";
import { SOCKET_HANDLERS } from "./socketHandlers.js";

const MAX_PENDING_EVENTS = 500;
const SESSION_ERROR_CODES = ["unauthorized", "account_suspended"];

const EVENTS = new Map(
  Object.entries(SOCKET_HANDLERS).map(([name, { schemaName, handle }]) => [
    name,
    { handle, validate: compileValidator(API_DOCUMENT.components.schemas[schemaName]) },
  ]),
);

async function runHandler(dependencies, { socket, name, payload }) {
  try {
    const event = EVENTS.get(name);
    if (!event) throw new ApiError("not_found");

    const user = await authenticateSession(dependencies, socket.handshake.auth.token);
    event.validate(payload);
    return { data: (await event.handle(dependencies, { socket, user, payload })) ?? null };
  } catch (error) {
    return { error: createProblem(error, dependencies.logger) };
  }
}

/**
 * Handles the events of `socket` one at a time, in the order sent, and acknowledges each with
 * `{ data }` or `{ error }`. Each event rechecks the session.
 */
export function listenForEvents(dependencies, socket) {
  let lastEvent = Promise.resolve();
  let pendingCount = 0;

  socket.onAny((name, ...eventArguments) => {
    const acknowledge = typeof eventArguments.at(-1) === "function" ? eventArguments.pop() : null;
    if (pendingCount === MAX_PENDING_EVENTS) {
      const error = new ApiError("rate_limited", { retryAfterSeconds: 1 });
      acknowledge?.({ error: createProblem(error, dependencies.logger) });
      return;
    }

    pendingCount += 1;
    lastEvent = lastEvent.then(async () => {
      const result = await runHandler(dependencies, { socket, name, payload: eventArguments[0] });
      pendingCount -= 1;
      acknowledge?.(result);
      if (SESSION_ERROR_CODES.includes(result.error?.code)) socket.disconnect(true);
    });
  });
}
