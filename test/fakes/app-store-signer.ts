import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509'
import { SignJWT } from 'jose'

/** Apple's library requires these extensions in the chain of signed App Store data. */
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1'
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1'
const ASN1_NULL = new Uint8Array([5, 0])

/** Without `issuer`, the certificate is self-signed. */
async function createCertificate(subject: string, extensions: Extension[], issuer?) {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
  const { publicKey, privateKey } = await crypto.subtle.generateKey(algorithm, true, ['sign'])
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: algorithm,
    extensions
  })
  return { subject, privateKey, der: Buffer.from(certificate.rawData) }
}

/** Generates a certificate chain shaped like Apple's, and signs payloads with its leaf. */
export async function createAppStoreSigner() {
  const authorityExtension = new BasicConstraintsExtension(true)
  const root = await createCertificate('CN=Test Root', [authorityExtension])
  const intermediate = await createCertificate(
    'CN=Test Intermediate',
    [authorityExtension, new Extension(INTERMEDIATE_EXTENSION_OID, false, ASN1_NULL)],
    root
  )
  const leaf = await createCertificate(
    'CN=Test Leaf',
    [new Extension(LEAF_EXTENSION_OID, false, ASN1_NULL)],
    intermediate
  )
  const x5c = [leaf, intermediate, root].map(certificate => certificate.der.toString('base64'))
  return {
    rootCertificate: root.der,
    signPayload: (payload: object) =>
      new SignJWT({ ...payload, signedDate: Date.now() })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey)
  }
}
