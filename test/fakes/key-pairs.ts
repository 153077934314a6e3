import { generateKeyPairSync, type KeyObject } from 'node:crypto'

export function generateRsaKeyPair() {
  return generateKeyPairSync('rsa', { modulusLength: 2048 })
}

export function generateEcKeyPair() {
  return generateKeyPairSync('ec', { namedCurve: 'P-256' })
}

export function exportPrivateKey({ privateKey }: { privateKey: KeyObject }) {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString()
}
