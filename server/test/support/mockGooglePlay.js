import { generateKeyPairSync, randomUUID } from "node:crypto";
import { once } from "node:events";
import { addHours } from "date-fns/addHours";
import express from "express";
import { jwtVerify } from "jose";

const OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const JWT_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const PURCHASES_PATH = "/androidpublisher/v3/applications/:packageName/purchases";

/**
 * Starts a loopback server with Google's token endpoint and the subscription calls of
 * `packageName`. `subscriptions` maps a purchase token to its SubscriptionPurchaseV2. Requests
 * whose path matches `failingPathPattern` get status 503.
 */
export async function startMockGooglePlay({ packageName, clock }) {
  const app = express();
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");

  const url = `http://127.0.0.1:${server.address().port}`;
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const mock = {
    url,
    serviceAccount: {
      client_email: "billing@example.iam.gserviceaccount.com",
      private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
      token_uri: `${url}/token`,
    },
    subscriptions: new Map(),
    expiryByAccessToken: new Map(),
    requestPaths: [],
    failingPathPattern: undefined,
    close: () => server.close().closeAllConnections(),
  };

  app.use((request, response, next) => {
    mock.requestPaths.push(request.path);
    if (mock.failingPathPattern?.test(request.path)) return response.sendStatus(503);
    next();
  });

  app.post("/token", express.urlencoded(), async ({ body }, response) => {
    const { payload } = await jwtVerify(body.assertion, publicKey, {
      algorithms: ["RS256"],
      issuer: mock.serviceAccount.client_email,
      audience: mock.serviceAccount.token_uri,
      currentDate: clock.now(),
    });
    const isValid =
      body.grant_type === JWT_GRANT_TYPE &&
      payload.scope === OAUTH_SCOPE &&
      payload.exp - payload.iat <= 3600;
    if (!isValid) return response.sendStatus(400);

    const accessToken = randomUUID();
    mock.expiryByAccessToken.set(accessToken, addHours(clock.now(), 1));
    response.json({ access_token: accessToken, token_type: "Bearer", expires_in: 3600 });
  });

  app.use(PURCHASES_PATH, (request, response, next) => {
    const expiresAt = mock.expiryByAccessToken.get(
      request.get("Authorization").replace("Bearer ", ""),
    );
    if (!expiresAt || expiresAt <= clock.now()) return response.sendStatus(401);
    if (request.params.packageName !== packageName) return response.sendStatus(400);
    next();
  });

  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({ params }, response) => {
    if (!mock.subscriptions.has(params.token)) return response.sendStatus(404);
    response.json(mock.subscriptions.get(params.token));
  });

  app.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    ({ params }, response) => {
      const subscription = mock.subscriptions.get(params.token);
      subscription.acknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";
      response.sendStatus(204);
    },
  );

  return mock;
}
