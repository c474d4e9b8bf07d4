/**
 * Returns `get`, `post`, `put` and `delete`, each `(path, body?)`. A call resolves with the parsed
 * response body and rejects unless the status is 2xx. `body` is a JSON value or a `FormData`.
 */
export function createApiClient(serverUrl, token) {
  const createMethod = (method) => async (path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        "Accept-Language": "en",
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });

    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text === "" ? undefined : JSON.parse(text);
  };

  return {
    get: createMethod("GET"),
    post: createMethod("POST"),
    put: createMethod("PUT"),
    delete: createMethod("DELETE"),
  };
}
