import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { KOTLIN_DIRECTORY, listCaptures, readMobileFile, runReactNativeCli } from './mobile-files'

const BILLING_METHOD_COUNT = 5

const outputDirectory = mkdtempSync(join(tmpdir(), 'songround-codegen-'))
const kotlinSource = readMobileFile(`${KOTLIN_DIRECTORY}/billing/BillingModule.kt`)
const objectiveCSource = readMobileFile('ios/Songround/Billing/BillingModule.mm')
const swiftSource = readMobileFile('ios/Songround/Billing/StoreKitBilling.swift')

beforeAll(() => {
  runReactNativeCli('codegen', '--platform', 'all', '--outputPath', outputDirectory)
})
afterAll(() => rmSync(outputDirectory, { recursive: true }))

function readGeneratedFile(fileName) {
  const paths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
  const path = paths.find(candidate => basename(candidate) === fileName)
  return readFileSync(join(outputDirectory, path), 'utf8')
}

/** Returns the Objective-C signatures that end in a promise's reject block. */
function listPromiseSignatures(source) {
  return listCaptures(source, /^- \(void\)([^;{]+\)reject)\b/gm).map(signature =>
    signature.replace(/\s+/g, ' ')
  )
}

test('the Kotlin module overrides each method of the generated Java class', () => {
  const expectedSignatures = listCaptures(
    readGeneratedFile('NativeBillingSpec.java'),
    /abstract void (.*);/g
  )
  const signatures = listCaptures(kotlinSource, /override fun (.*Promise\))/g).map(signature =>
    signature.replace(/(\w+): (\w+)/g, '$2 $1')
  )

  expect(signatures).toHaveLength(BILLING_METHOD_COUNT)
  expect(signatures).toEqual(expectedSignatures)
})

test('the Kotlin module imports the spec from the package that Gradle generates', () => {
  const { javaPackageName } = JSON.parse(readMobileFile('package.json')).codegenConfig.android

  expect(kotlinSource).toContain(`import ${javaPackageName}.NativeBillingSpec`)
})

test('the Android application registers the billing package', () => {
  expect(readMobileFile(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toMatch(
    /packageList = .*BillingPackage\(\)/
  )
})

test('the Objective-C++ module implements each method of the generated protocol', () => {
  const signatures = listPromiseSignatures(objectiveCSource)

  expect(signatures).toHaveLength(BILLING_METHOD_COUNT)
  expect(signatures).toEqual(listPromiseSignatures(readGeneratedFile('SongroundSpecs.h')))
})

test('the Swift class exports each method that the Objective-C++ module calls', () => {
  expect(listCaptures(swiftSource, /@objc public func (\w+)/g)).toEqual(
    listCaptures(objectiveCSource, /\[_billing (\w+)/g)
  )
})

test('the generated iOS provider maps Billing to the Objective-C++ class', () => {
  const [className] = listCaptures(objectiveCSource, /@implementation (\w+)/g)

  expect(readGeneratedFile('RCTModuleProviders.mm')).toContain(`@"Billing": @"${className}"`)
})
