import { authenticateSession } from "../modules/auth/sessionService.js";
import { updateUserLanguage } from "../modules/users/userQueries.js";

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Returns "tr" or "en" for `Accept-Language`, or `defaultLanguage` if it states no preference. */
export function getRequestLanguage(request, defaultLanguage = "tr") {
  return request.acceptsLanguages(defaultLanguage, "tr", "en") || "en";
}

/** Returns the middleware that sets `request.user`, or none for a public `operation`. */
export function createAuthentication(dependencies, operation) {
  if (operation.security.length === 0) return [];

  const options = {
    allowSuspended: operation["x-allow-suspended"],
    allowWithoutProfile: operation["x-allow-without-profile"],
  };

  async function authenticateRequest(request, _response, next) {
    const token = BEARER_PATTERN.exec(request.headers.authorization)?.[1];
    const user = await authenticateSession(dependencies, token, options);

    const language = getRequestLanguage(request, user.language);
    if (language !== user.language) await updateUserLanguage(dependencies.pool, user.id, language);

    request.user = { ...user, language };
    next();
  }

  return [authenticateRequest];
}
