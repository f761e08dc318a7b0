import { X509Certificate } from 'node:crypto';
import { X509Certificate as CertificateFields } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { StoreError } from './store-client';

// Apple's root also signs certificates that are handed to developers. These marks set the App Store's own apart.
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const LEAF_MARK = '1.2.840.113635.100.6.11.1';

const certificate = z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const header = z.object({ x5c: z.tuple([certificate, certificate, z.string()]) });
const dated = z.object({ signedDate: z.number() });

function vouchesFor(issuer: X509Certificate, subject: X509Certificate, mark: string): boolean {
  return (
    issuer.ca &&
    subject.checkIssued(issuer) &&
    subject.verify(issuer.publicKey) &&
    new CertificateFields(new Uint8Array(subject.raw)).getExtension(mark) !== null
  );
}

function validAt(instant: number, { validFrom, validTo }: X509Certificate): boolean {
  return Date.parse(validFrom) <= instant && instant <= Date.parse(validTo);
}

/** The payload of a JWS that the App Store signed. The root in its header is ignored in favour of ours. */
export async function readSigned<Shape extends z.ZodType>(
  jws: string,
  root: X509Certificate,
  shape: Shape,
): Promise<z.output<Shape>> {
  try {
    const [leaf, intermediate] = header.parse(decodeProtectedHeader(jws)).x5c;
    if (!vouchesFor(root, intermediate, INTERMEDIATE_MARK) || !vouchesFor(intermediate, leaf, LEAF_MARK)) {
      throw new Error('The certificates do not lead to the trusted root');
    }
    const { payload } = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
    const fields: unknown = JSON.parse(new TextDecoder().decode(payload));
    const { signedDate } = dated.parse(fields);
    if (![leaf, intermediate, root].every((link) => validAt(signedDate, link))) {
      throw new Error('A certificate was not valid at the time of signing');
    }
    return shape.parse(fields);
  } catch (cause) {
    throw new StoreError('invalid_receipt', 'The receipt is not a subscription signed by the App Store', {
      cause,
    });
  }
}
