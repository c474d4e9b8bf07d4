import { JOB_SOCKET_HANDLERS } from "../modules/jobs/jobRealtime.js";
import { MESSAGE_SOCKET_HANDLERS } from "../modules/messages/messageSocketHandlers.js";

/** The client's events. `schemaName` is a key of `components.schemas` in openapi.yaml. */
export const SOCKET_HANDLERS = { ...MESSAGE_SOCKET_HANDLERS, ...JOB_SOCKET_HANDLERS };
