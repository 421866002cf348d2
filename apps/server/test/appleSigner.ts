import jsonwebtoken from 'jsonwebtoken';
import jsrsasign from 'jsrsasign';
import { generateKeyPairSync } from 'node:crypto';

// SignedDataVerifier requires Apple's marker extensions on the intermediate and the leaf.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: { null: '' } };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: { null: '' } };
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };

export function generatePemKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function createIdentity(commonName: string) {
  return { name: { str: `/CN=${commonName}` }, ...generatePemKeyPair() };
}

type Identity = ReturnType<typeof createIdentity>;

function issueCertificate(subject: Identity, issuer: Identity, extensions: { extname: string }[]) {
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: issuer.name,
    subject: subject.name,
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex');
}

/** Signs payloads in the App Store's JWS format, under a newly generated root certificate. */
export function createAppleSigner() {
  const root = createIdentity('Test root');
  const intermediate = createIdentity('Test intermediate');
  const leaf = createIdentity('Test leaf');
  const rootCertificate = issueCertificate(root, root, [CA_EXTENSION]);
  const chain = [
    issueCertificate(leaf, intermediate, [LEAF_EXTENSION]),
    issueCertificate(intermediate, root, [CA_EXTENSION, INTERMEDIATE_EXTENSION]),
    rootCertificate,
  ];
  const header = { alg: 'ES256', x5c: chain.map((certificate) => certificate.toString('base64')) };

  return {
    rootCertificate,
    signPayload: (payload: object) =>
      jsonwebtoken.sign(payload, leaf.privateKey, { algorithm: 'ES256', header }),
  };
}
