import { X509Certificate } from "node:crypto";
import { expect, test } from "vitest";
import { createSignatureVerifier } from "../../src/adapters/stores/appStoreSignature.js";
import {
  CA_EXTENSION,
  createAppStoreSigner,
  INTERMEDIATE_EXTENSION,
} from "../support/appStoreSigner.js";

const PAYLOAD = { productId: "no_ads_1m", signedDate: Date.parse("2030-03-04") };

const signer = await createAppStoreSigner();
const otherSigner = await createAppStoreSigner();
const verifySignature = createSignatureVerifier(signer.rootCertificate);

const encodeSegment = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");

test("returns the payload of a JWS that chains to the configured root", async () => {
  const jws = await signer.signPayload(PAYLOAD);

  await expect(verifySignature(jws)).resolves.toEqual(PAYLOAD);
});

test("accepts the root certificate in PEM", async () => {
  const pem = Buffer.from(new X509Certificate(signer.rootCertificate).toString());
  const jws = await signer.signPayload(PAYLOAD);

  await expect(createSignatureVerifier(pem)(jws)).resolves.toEqual(PAYLOAD);
});

test.each([
  ["its own root", otherSigner.x5c],
  ["the configured root appended", [...otherSigner.x5c.slice(0, 2), signer.x5c[2]]],
  ["the genuine intermediate appended", [otherSigner.x5c[0], ...signer.x5c.slice(1)]],
])("rejects another issuer's leaf with %s", async (_description, x5c) => {
  const jws = await otherSigner.signPayload(PAYLOAD, { x5c });

  await expect(verifySignature(jws)).rejects.toThrow("does not chain to the configured root");
});

test("rejects the genuine chain on another key's signature", async () => {
  const jws = await otherSigner.signPayload(PAYLOAD, { x5c: signer.x5c });

  await expect(verifySignature(jws)).rejects.toThrow("signature verification failed");
});

test("rejects an unsigned JWS", async () => {
  const jws = `${encodeSegment({ alg: "none", x5c: signer.x5c })}.${encodeSegment(PAYLOAD)}.`;

  await expect(verifySignature(jws)).rejects.toThrow("not allowed");
});

test("rejects a chain of two certificates", async () => {
  const jws = await signer.signPayload(PAYLOAD, { x5c: signer.x5c.slice(0, 2) });

  await expect(verifySignature(jws)).rejects.toThrow("must hold 3 certificates");
});

test.each([
  [
    "intermediate certificate is not a CA",
    { intermediate: { extensions: [INTERMEDIATE_EXTENSION] } },
  ],
  ["intermediate certificate lacks extension", { intermediate: { extensions: [CA_EXTENSION] } }],
  ["leaf certificate lacks extension", { leaf: { extensions: [] } }],
  ["certificate is not valid at `signedDate`", { leaf: { notAfter: new Date("2030-01-01") } }],
])("rejects a chain with the message: %s", async (expectedMessage, overrides) => {
  const flawedSigner = await createAppStoreSigner(overrides);
  const jws = await flawedSigner.signPayload(PAYLOAD);

  const verification = createSignatureVerifier(flawedSigner.rootCertificate)(jws);

  await expect(verification).rejects.toThrow(expectedMessage);
});

test("rejects a payload without signedDate", async () => {
  const jws = await signer.signPayload({ productId: "no_ads_1m" });

  await expect(verifySignature(jws)).rejects.toThrow("not valid at `signedDate`");
});
