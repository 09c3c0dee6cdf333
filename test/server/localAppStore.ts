import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';
import { KJUR } from 'jsrsasign';

/** Apple marks its intermediate and signing certificates with these extensions. */
const INTERMEDIATE_MARKER = {
  extname: '1.2.840.113635.100.6.2.1',
  extn: '0500',
};
const SIGNER_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

function createIdentity(name: string) {
  return { name, ...generateKeyPairSync('ec', { namedCurve: 'P-256' }) };
}

type Identity = ReturnType<typeof createIdentity>;

function issueCertificate(
  subject: Identity,
  issuer: Identity,
  extensions: { extname: string }[],
) {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer.name}` },
    subject: { str: `/CN=${subject.name}` },
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    sbjpubkey: String(
      subject.publicKey.export({ type: 'spki', format: 'pem' }),
    ),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: String(issuer.privateKey.export({ type: 'pkcs8', format: 'pem' })),
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

/** Signs data as the App Store does, under a newly generated certificate chain. */
export function createLocalAppStore({ hasSignerMarker = true } = {}) {
  const root = createIdentity('Root');
  const intermediate = createIdentity('Intermediate');
  const signer = createIdentity('Signer');
  const rootCertificate = issueCertificate(root, root, [AUTHORITY_EXTENSION]);
  const x5c = [
    issueCertificate(signer, intermediate, [
      hasSignerMarker ? SIGNER_MARKER : INTERMEDIATE_MARKER,
    ]),
    issueCertificate(intermediate, root, [
      AUTHORITY_EXTENSION,
      INTERMEDIATE_MARKER,
    ]),
    rootCertificate,
  ].map(certificate => certificate.toString('base64'));

  return {
    rootCertificate,
    signPayload: (payload: JWTPayload) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(signer.privateKey),
  };
}
