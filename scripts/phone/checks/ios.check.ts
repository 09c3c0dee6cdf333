import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { relative, resolve } from 'node:path';
import { test } from 'node:test';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import {
  PBXFileReference,
  PBXNativeTarget,
  XcodeProject,
  type PBXBuildFile,
} from '@bacons/xcode';
import { parse as parsePlist } from 'plist';
import { z } from 'zod';
import { LANGUAGES } from '../../../src/contract/users';
import { findMatches, listFiles, listMissing, readText } from './sourceFiles';

const APP = 'Linecutter';
const WIDGETS = 'LinecutterWidgets';
const SOURCE_PATTERN = /\.(swift|mm?)$/;

const project = XcodeProject.open(
  resolve(`ios/${APP}.xcodeproj/project.pbxproj`),
);
const swiftFiles = [APP, WIDGETS, 'Shared'].flatMap(directory =>
  listFiles(`ios/${directory}`, /\.swift$/),
);
const permissionNames = findMatches(
  ['src/phone/permissions.ts'],
  /IOS\.(\w+)/g,
).map(convertToPascalCase);

const stringCatalogSchema = z.object({
  strings: z.record(
    z.string(),
    z.object({ localizations: z.record(z.string(), z.unknown()) }),
  ),
});

registerDynamicLanguage({ swift });

function convertToPascalCase(constantName: string): string {
  return constantName
    .split('_')
    .map(word => word.charAt(0) + word.slice(1).toLowerCase())
    .join('');
}

function readPlist(path: string): Record<string, unknown> {
  return z.record(z.string(), z.unknown()).parse(parsePlist(readText(path)));
}

function getTarget(name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(
    ({ props }) => props.name === name,
  );
  assert.ok(target instanceof PBXNativeTarget, `No target is named ${name}`);
  return target;
}

function listPaths(buildFiles: PBXBuildFile[]): string[] {
  return buildFiles
    .map(({ props }) => props.fileRef)
    .filter(reference => reference instanceof PBXFileReference)
    .map(reference => relative('.', reference.getRealPath()))
    .sort();
}

for (const path of swiftFiles) {
  test(`${path} has no syntax error`, () => {
    const errors = parse('swift', readText(path))
      .root()
      .findAll({ rule: { kind: 'ERROR' } })
      .map(node => `line ${node.range().start.line + 1}: ${node.text()}`);
    assert.deepEqual(errors, []);
  });
}

for (const name of [APP, WIDGETS]) {
  test(`${name} compiles exactly its own and the shared sources`, () => {
    const expected = [`ios/${name}`, 'ios/Shared'].flatMap(directory =>
      listFiles(directory, SOURCE_PATTERN),
    );
    const phase = getTarget(name).getSourcesBuildPhase();
    assert.deepEqual(listPaths(phase.props.files), expected);
  });

  test(`${name} bundles its catalogs and manifests`, () => {
    const expected = listFiles(`ios/${name}`, /\.xc(assets|privacy|strings)$/);
    const phase = getTarget(name).getResourcesBuildPhase();
    assert.deepEqual(listMissing(expected, listPaths(phase.props.files)), []);
  });

  test(`${name} has valid property lists`, () => {
    for (const path of listFiles(`ios/${name}`, /\.(plist|xcprivacy)$/)) {
      assert.notDeepEqual(readPlist(path), {}, path);
    }
  });

  test(`${name} is entitled to the counter's App Group`, () => {
    const path = getTarget(name).getDefaultBuildSetting(
      'CODE_SIGN_ENTITLEMENTS',
    );
    assert.deepEqual(
      readPlist(`ios/${path}`)['com.apple.security.application-groups'],
      findMatches(swiftFiles, /"(group\.[\w.]+)"/g),
    );
  });

  test(`${name} has each system string in every language`, () => {
    const expected = [...LANGUAGES]
      .map(language => language.slice(0, 2))
      .sort();
    for (const path of listFiles(`ios/${name}`, /\.xcstrings$/)) {
      const { strings } = stringCatalogSchema.parse(JSON.parse(readText(path)));
      for (const [key, { localizations }] of Object.entries(strings)) {
        const actual = Object.keys(localizations).map(tag => tag.slice(0, 2));
        assert.deepEqual(actual.sort(), expected, key);
      }
    }
  });
}

test('the app bundles the scan models and every sound', () => {
  const expected = ['assets/models', ...listFiles('assets/sounds', /\.wav$/)];
  const phase = getTarget(APP).getResourcesBuildPhase();
  assert.deepEqual(listMissing(expected, listPaths(phase.props.files)), []);
});

test('every resource of the app exists', () => {
  const paths = listPaths(getTarget(APP).getResourcesBuildPhase().props.files);
  assert.deepEqual(
    paths.filter(path => !existsSync(path)),
    [],
  );
});

test('the app embeds the widget extension', () => {
  const widgets = getTarget(WIDGETS);
  const phase = getTarget(APP).getCopyBuildPhaseForTarget(widgets);
  assert.deepEqual(
    phase.props.files.map(({ props }) => props.fileRef?.uuid),
    [widgets.props.productReference?.uuid],
  );
});

test('the app supports Live Activities', () => {
  assert.equal(
    readPlist(`ios/${APP}/Info.plist`).NSSupportsLiveActivities,
    true,
  );
});

test('Info.plist describes every permission in use', () => {
  const expected = permissionNames.map(name => `NS${name}UsageDescription`);
  const actual = Object.keys(readPlist(`ios/${APP}/Info.plist`));
  assert.deepEqual(listMissing(expected, actual), []);
});

test('the Podfile enables exactly the permissions in use', () => {
  assert.deepEqual(
    findMatches(['ios/Podfile'], /^ {2}'(\w+)',$/gm),
    [...permissionNames, 'Notifications'].sort(),
  );
});
