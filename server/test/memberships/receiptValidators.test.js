import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { createReceiptValidators } from "../../src/adapters/receiptValidators.js";
import { createAppStoreSigner } from "../support/appStoreSigner.js";
import { startMockGooglePlay } from "../support/mockGooglePlay.js";
import { createTestClock } from "../support/testClock.js";

const APP_ID = "com.yerime.app";
const clock = createTestClock();

async function writeTemporaryFile(content) {
  const directory = await mkdtemp(path.join(tmpdir(), "yerime-store-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, "credential");
  await writeFile(filePath, content);
  return filePath;
}

async function startGooglePlayWithValidator() {
  const googlePlay = await startMockGooglePlay({ packageName: APP_ID, clock });
  onTestFinished(googlePlay.close);
  const config = {
    googlePlayApiUrl: googlePlay.url,
    googlePlayPackageName: APP_ID,
    googlePlayServiceAccountPath: await writeTemporaryFile(
      JSON.stringify(googlePlay.serviceAccount),
    ),
  };
  return { googlePlay, validator: createReceiptValidators(config, clock).android };
}

test("creates no validator for a store without settings", () => {
  expect(createReceiptValidators({}, clock)).toEqual({ ios: undefined, android: undefined });
});

test.each([
  [{ appStoreBundleId: APP_ID }, "APP_STORE_ROOT_CERTIFICATE_PATH"],
  [{ googlePlayPackageName: APP_ID }, "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH"],
])("with only %o, throws an error that names %s", (config, expectedName) => {
  expect(() => createReceiptValidators(config, clock)).toThrow(expectedName);
});

test("trusts the root certificate in the configured file", async () => {
  const signer = await createAppStoreSigner();
  const appStoreRootCertificatePath = await writeTemporaryFile(signer.rootCertificate);
  const { ios } = createReceiptValidators(
    { appStoreBundleId: APP_ID, appStoreRootCertificatePath },
    clock,
  );
  const transaction = { bundleId: APP_ID, environment: "Production", productId: "no_ads_1m" };
  const receipt = await signer.signPayload({ ...transaction, signedDate: clock.now().getTime() });

  const purchase = await ios.validateReceipt(receipt);

  expect(purchase.productId).toBe("no_ads_1m");
});

test("authenticates with the service account in the configured file", async () => {
  const { googlePlay, validator } = await startGooglePlayWithValidator();
  googlePlay.subscriptions.set("token", {
    subscriptionState: "SUBSCRIPTION_STATE_PENDING",
    lineItems: [{ productId: "no_ads_1m" }],
  });

  const purchase = await validator.validateReceipt("token");

  expect(purchase.productId).toBe("no_ads_1m");
});

test("reports store_unavailable if Google Play refuses the connection", async () => {
  const { googlePlay, validator } = await startGooglePlayWithValidator();
  googlePlay.close();

  const validation = validator.validateReceipt("token");

  await expect(validation).rejects.toMatchObject({ code: "store_unavailable" });
});
