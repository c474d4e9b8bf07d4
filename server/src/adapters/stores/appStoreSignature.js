// @peculiar/x509 requires this polyfill to be loaded first.
import "reflect-metadata";
import { BasicConstraintsExtension, X509Certificate } from "@peculiar/x509";
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from "jose";

const ALGORITHM = "ES256";
const CHAIN_LENGTH = 3;

// Apple's root signs certificates for many purposes. These extensions mark those of the App Store.
const INTERMEDIATE_EXTENSION_OID = "1.2.840.113635.100.6.2.1";
const LEAF_EXTENSION_OID = "1.2.840.113635.100.6.11.1";

async function isIssuedBy(certificate, issuer) {
  return (
    certificate.issuer === issuer.subject &&
    (await certificate.verify({ publicKey: issuer, signatureOnly: true }))
  );
}

function isValidAt(certificate, date) {
  return certificate.notBefore <= date && date <= certificate.notAfter;
}

async function verifyChain({ leaf, intermediate, root }, signedAt) {
  if (!(await isIssuedBy(intermediate, root)) || !(await isIssuedBy(leaf, intermediate))) {
    throw new Error("`x5c` does not chain to the configured root certificate");
  }
  if (!intermediate.getExtension(BasicConstraintsExtension)?.ca) {
    throw new Error("The intermediate certificate is not a CA");
  }
  if (!intermediate.getExtension(INTERMEDIATE_EXTENSION_OID)) {
    throw new Error(`The intermediate certificate lacks extension ${INTERMEDIATE_EXTENSION_OID}`);
  }
  if (!leaf.getExtension(LEAF_EXTENSION_OID)) {
    throw new Error(`The leaf certificate lacks extension ${LEAF_EXTENSION_OID}`);
  }
  if (![leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedAt))) {
    throw new Error("A certificate is not valid at `signedDate`");
  }
}

/**
 * Returns a function that resolves with the payload of a JWS that the App Store signed, and
 * rejects for any other input. The root certificate inside the JWS is ignored.
 *
 * @param {Buffer} rootCertificate Apple Root CA - G3, in DER or PEM.
 */
export function createSignatureVerifier(rootCertificate) {
  const root = new X509Certificate(rootCertificate);

  return async function verifySignature(jws) {
    const { x5c } = decodeProtectedHeader(jws);
    if (!Array.isArray(x5c) || x5c.length !== CHAIN_LENGTH) {
      throw new Error(`\`x5c\` must hold ${CHAIN_LENGTH} certificates`);
    }
    const [leaf, intermediate] = x5c.slice(0, 2).map((base64) => new X509Certificate(base64));
    const payload = decodeJwt(jws);

    await verifyChain({ leaf, intermediate, root }, new Date(payload.signedDate));
    const leafKey = await importX509(leaf.toString("pem"), ALGORITHM);
    await compactVerify(jws, leafKey, { algorithms: [ALGORITHM] });
    return payload;
  };
}
