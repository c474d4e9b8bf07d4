import { createPrivateKey } from "node:crypto";
import { addSeconds } from "date-fns/addSeconds";
import { SignJWT } from "jose";

const OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const JWT_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const ASSERTION_LIFETIME_SECONDS = 3600;
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;
// A purchase makes up to two requests within the app's 15-second timeout.
const REQUEST_TIMEOUT_MS = 6000;
// Malformed or issued for another app (400), unknown (404), or expired over 60 days ago (410).
const INVALID_TOKEN_STATUSES = [400, 404, 410];

function fetchWithTimeout(url, options) {
  return fetch(url, { ...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}

function assertSuccess(response, operation) {
  if (!response.ok) throw new Error(`Google Play ${operation} returned status ${response.status}`);
}

/**
 * A client of the Google Play Developer API's subscription calls.
 *
 * @param {object} options
 * @param {object} options.serviceAccount The parsed JSON key file of a service account.
 */
export function createGooglePlayClient({ apiUrl, packageName, serviceAccount, clock }) {
  const privateKey = createPrivateKey(serviceAccount.private_key);
  const baseUrl = new URL(`/androidpublisher/v3/applications/${packageName}/purchases`, apiUrl);
  let accessToken;

  async function fetchAccessToken() {
    const now = clock.now();
    const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
      .setProtectedHeader({ alg: "RS256", typ: "JWT", kid: serviceAccount.private_key_id })
      .setIssuer(serviceAccount.client_email)
      .setAudience(serviceAccount.token_uri)
      .setIssuedAt(now)
      .setExpirationTime(addSeconds(now, ASSERTION_LIFETIME_SECONDS))
      .sign(privateKey);
    const response = await fetchWithTimeout(serviceAccount.token_uri, {
      method: "POST",
      body: new URLSearchParams({ grant_type: JWT_GRANT_TYPE, assertion }),
    });
    assertSuccess(response, "token exchange");

    const body = await response.json();
    const expiresAt = addSeconds(now, body.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS);
    return { value: body.access_token, expiresAt };
  }

  async function sendRequest(method, path) {
    if (!accessToken || accessToken.expiresAt <= clock.now()) {
      accessToken = await fetchAccessToken();
    }
    const response = await fetchWithTimeout(`${baseUrl}/${path}`, {
      method,
      headers: { Authorization: `Bearer ${accessToken.value}` },
    });
    if (response.status === 401) accessToken = undefined;
    return response;
  }

  return {
    /** Resolves with a SubscriptionPurchaseV2, or undefined if `purchaseToken` is invalid. */
    async getSubscription(purchaseToken) {
      const path = `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await sendRequest("GET", path);
      if (INVALID_TOKEN_STATUSES.includes(response.status)) return undefined;
      assertSuccess(response, "subscriptionsv2.get");
      return response.json();
    },

    async acknowledgeSubscription(productId, purchaseToken) {
      const path = `subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`;
      assertSuccess(await sendRequest("POST", path), "subscriptions.acknowledge");
    },
  };
}
