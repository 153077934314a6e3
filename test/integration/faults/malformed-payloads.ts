import fc from 'fast-check'

const SEED = 20_240_229
const GENERATED_VALUE_COUNT = 6

const FIXED_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  1e308,
  '',
  'constructor',
  '__proto__',
  "' OR 1=1 -- \\",
  '$1 :roomId ? %',
  '\u0000\u202e',
  'lone\ud83c',
  '🎤'.repeat(20),
  'a'.repeat(64),
  'a'.repeat(2000),
  ['a', 'b'],
  { toString: null, length: 4 }
]

/** The same values in every run. `seedOffset` gives each field different generated values. */
function listMalformedValues(seedOffset: number): unknown[] {
  const arbitrary = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }))
  return [
    ...FIXED_VALUES,
    ...fc.sample(arbitrary, { seed: SEED + seedOffset, numRuns: GENERATED_VALUE_COUNT })
  ]
}

/** Malformed values as the whole payload. */
export const MALFORMED_PAYLOADS = listMalformedValues(0)

/** Copies of `validPayload` in which one field at a time holds a malformed value. */
export function listMutatedPayloads(validPayload: object) {
  return Object.keys(validPayload).flatMap(fieldName =>
    listMalformedValues(fc.hash(fieldName)).map(value => ({ ...validPayload, [fieldName]: value }))
  )
}

/** One payload for each variant of `schema`. Throws when a field has no valid `sampleValues` entry. */
export function listValidPayloads(schema, sampleValues: Record<string, unknown>): object[] {
  if (schema.def.options) {
    return schema.def.options.flatMap(option => listValidPayloads(option, sampleValues))
  }
  const fields = Object.keys(schema.shape).map(fieldName => {
    if (fieldName in sampleValues) return [fieldName, sampleValues[fieldName]]
    const { entries, values } = schema.shape[fieldName].def
    const [firstOption] = Object.values(entries ?? values ?? [])
    if (firstOption === undefined) throw new Error(`sampleValues has no entry for ${fieldName}`)
    return [fieldName, firstOption]
  })
  const payload = Object.fromEntries(fields)
  schema.parse(payload)
  return [payload]
}
