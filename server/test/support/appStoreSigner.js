import "reflect-metadata";
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";
import { CompactSign } from "jose";

const DER_NULL = new Uint8Array([0x05, 0x00]);

export const CA_EXTENSION = new BasicConstraintsExtension(true, undefined, true);
export const INTERMEDIATE_EXTENSION = new Extension("1.2.840.113635.100.6.2.1", false, DER_NULL);
const LEAF_EXTENSION = new Extension("1.2.840.113635.100.6.11.1", false, DER_NULL);

async function createCertificate({ subject, namedCurve, issuer, ...fields }) {
  const keys = await crypto.subtle.generateKey({ name: "ECDSA", namedCurve }, true, [
    "sign",
    "verify",
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date("2029-01-01"),
    notAfter: new Date("2032-01-01"),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: { name: "ECDSA", hash: "SHA-384" },
    ...fields,
  });
  return { certificate, privateKey: keys.privateKey };
}

/**
 * Generates a certificate chain with the curves and extensions of the App Store's.
 * `overrides.intermediate` and `overrides.leaf` replace fields of those certificates.
 */
export async function createAppStoreSigner(overrides = {}) {
  const root = await createCertificate({
    subject: "CN=Test Root",
    namedCurve: "P-384",
    extensions: [CA_EXTENSION],
  });
  const intermediate = await createCertificate({
    subject: "CN=Test Intermediate",
    namedCurve: "P-384",
    issuer: root,
    extensions: [CA_EXTENSION, INTERMEDIATE_EXTENSION],
    ...overrides.intermediate,
  });
  const leaf = await createCertificate({
    subject: "CN=Test Leaf",
    namedCurve: "P-256",
    issuer: intermediate,
    extensions: [LEAF_EXTENSION],
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString("base64"));

  return {
    x5c,
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload, header = {}) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: "ES256", x5c, ...header })
        .sign(leaf.privateKey),
  };
}
