import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import jsonwebtoken from 'jsonwebtoken';
import { KEYUTIL, KJUR } from 'jsrsasign';

/** The extensions that Apple's library requires of the intermediate and the leaf. */
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

interface TestCertificate {
  name: string;
  privateKey: string;
  derBytes: Buffer;
}

function createCertificate(
  name: string,
  extensions: { extname: string }[],
  issuer?: TestCertificate,
): TestCertificate {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: KEYUTIL.getKey(publicKey),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, derBytes: new X509Certificate(certificate.getPEM()).raw };
}

/** Signs payloads as the App Store does, under a new root certificate. */
export function createFakeAppStore() {
  const root = createCertificate('Test Root', [AUTHORITY_EXTENSION]);
  const intermediate = createCertificate(
    'Test Intermediate',
    [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION],
    root,
  );
  const leaf = createCertificate('Test Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ derBytes }) => derBytes.toString('base64'));
  return {
    rootCertificate: root.derBytes,
    signPayload: (payload: object) =>
      jsonwebtoken.sign(payload, leaf.privateKey, { algorithm: 'ES256', header: { alg: 'ES256', x5c } }),
  };
}
