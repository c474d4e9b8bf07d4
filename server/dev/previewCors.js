import cors from "cors";

/**
 * Lets the browser preview call the API. Pages from other hosts stay blocked, because the
 * development routes sign in as anyone.
 */
export function createPreviewCors() {
  return cors((request, callback) => {
    const hostname = URL.parse(request.get("Origin"))?.hostname;
    callback(null, {
      origin: ["localhost", "127.0.0.1", request.hostname].includes(hostname),
      exposedHeaders: ["Content-Disposition", "Date", "Retry-After"],
      maxAge: 3600,
    });
  });
}
