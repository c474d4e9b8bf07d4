/** The client's events. `schemaName` is a key of `components.schemas` in openapi.yaml. */
export const SOCKET_HANDLERS = {};
