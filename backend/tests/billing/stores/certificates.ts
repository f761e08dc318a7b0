import { KeyObject, webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

async function issue(name, issuer, { ca, mark = null, notAfter = new Date('2045-01-01') }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: issuer?.certificate.subject ?? `CN=${name}`,
      notBefore: new Date('2020-01-01'),
      notAfter,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [
        new BasicConstraintsExtension(ca),
        ...(mark ? [new Extension(mark, false, ASN1_NULL)] : []),
      ],
    },
    webcrypto,
  );
  return { keys, certificate };
}

export const makeRoot = () => issue('Test Root', null, { ca: true });

/** Signs as the App Store does, under a test root. The changes spoil a certificate of the chain. */
export async function makeSigner(root, changes = {}) {
  const intermediate = await issue('Test Intermediate', root, {
    ca: true,
    mark: '1.2.840.113635.100.6.2.1',
    ...changes.intermediate,
  });
  const leaf = await issue('Test Leaf', intermediate, {
    ca: false,
    mark: '1.2.840.113635.100.6.11.1',
    ...changes.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return (payload) =>
    new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(KeyObject.from(leaf.keys.privateKey));
}
