import { existsSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import xcode from 'xcode'
import { listCaptures, listMobileFiles, resolveMobilePath } from './mobile-files'

/** `pod install` and the build create these files. */
const GENERATED_PATH_PATTERN = /Pods|AppConfig\.xcconfig$|\.app$/
const OWNER_EXECUTE_BIT = 0o100

const project = xcode.project(resolveMobilePath('ios/Songround.xcodeproj/project.pbxproj'))
const { objects: sections, rootObject } = project.parseSync().hash.project
const objectsById = Object.assign({}, ...Object.values(sections))
const projectObject = objectsById[rootObject]
const [target] = resolveReferences(projectObject.targets)
const buildPhases = resolveReferences(target.buildPhases)
const pathsById = new Map(listPathEntries(projectObject.mainGroup, 'ios'))

function resolveReferences(references) {
  return references.map(reference => objectsById[reference.value])
}

/** Returns `[id, path]` for the group or file `id` and its descendants. */
function listPathEntries(id, parentPath) {
  const { path = '', children = [] } = objectsById[id]
  const fullPath = join(parentPath, path.replaceAll('"', ''))
  return [[id, fullPath], ...children.flatMap(child => listPathEntries(child.value, fullPath))]
}

function listPhasePaths(isa) {
  const { files } = buildPhases.find(phase => phase.isa === isa)
  return resolveReferences(files)
    .map(buildFile => pathsById.get(buildFile.fileRef))
    .sort()
}

function findConfiguration(owner, name) {
  const { buildConfigurations } = objectsById[owner.buildConfigurationList]
  return resolveReferences(buildConfigurations).find(configuration => configuration.name === name)
}

test('every referenced file exists', () => {
  const missingPaths = [...pathsById.values()].filter(
    path => !GENERATED_PATH_PATTERN.test(path) && !existsSync(resolveMobilePath(path))
  )

  expect(missingPaths).toEqual([])
})

test('every source file is compiled', () => {
  expect(listPhasePaths('PBXSourcesBuildPhase')).toEqual(
    listMobileFiles('ios/Songround', /\.(swift|mm?)$/)
  )
})

test('fonts, images, translations and the privacy manifest are copied into the app', () => {
  expect(listPhasePaths('PBXResourcesBuildPhase')).toEqual([
    ...listMobileFiles('assets/fonts', /\.(ttf|txt)$/),
    // The path of the InfoPlist.strings variant group.
    'ios/Songround',
    'ios/Songround/Images.xcassets',
    'ios/Songround/PrivacyInfo.xcprivacy'
  ])
})

test('every translation file is referenced', () => {
  const referencedPaths = [...pathsById.values()].filter(path => path.endsWith('.strings'))

  expect(referencedPaths).toEqual(listMobileFiles('ios/Songround', /\.strings$/))
})

test('the build phases run the executable scripts in build-phases', () => {
  const scriptPaths = buildPhases
    .flatMap(phase => listCaptures(phase.shellScript ?? '', /\$SRCROOT\/([\w/.-]+)/g))
    .map(path => join('ios', path))
  const executablePaths = listMobileFiles('ios/build-phases', /\.sh$/).filter(
    path => statSync(resolveMobilePath(path)).mode & OWNER_EXECUTE_BIT
  )

  expect(scriptPaths.sort()).toEqual(executablePaths)
})

test.each(['Debug', 'Release'])('%s is signed as app.songround by APPLE_TEAM_ID', name => {
  expect(findConfiguration(target, name).buildSettings).toMatchObject({
    PRODUCT_BUNDLE_IDENTIFIER: 'app.songround',
    DEVELOPMENT_TEAM: '"$(APPLE_TEAM_ID)"',
    CODE_SIGN_ENTITLEMENTS: 'Songround/Songround.entitlements'
  })
})

test.each(['Debug', 'Release'])('%s inherits the settings derived from app.json', name => {
  const { baseConfigurationReference } = findConfiguration(projectObject, name)

  expect(pathsById.get(baseConfigurationReference)).toBe('ios/AppConfig.xcconfig')
})
