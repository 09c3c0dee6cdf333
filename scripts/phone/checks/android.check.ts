import assert from 'node:assert/strict';
import { relative } from 'node:path';
import { test } from 'node:test';
import { XMLValidator } from 'fast-xml-parser';
import { BLAST_COUNTS } from '../../../src/archery/timerPlan';
import { LANGUAGES } from '../../../src/contract/users';
import { findMatches, listFiles, listMissing, readText } from './sourceFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const PACKAGE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/linecutter`;
const MANIFEST = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const COMPONENT_PATTERN =
  /class \w+ :\s+(Application|BroadcastReceiver|ReactActivity|Service)\(/;

const PERMISSIONS_BY_CALL = {
  'createOnDeviceSpeechRecognizer(': ['RECORD_AUDIO'],
  'newWakeLock(': ['WAKE_LOCK'],
  'notify(': ['POST_NOTIFICATIONS'],
  'setRequestPromotedOngoing(': ['POST_PROMOTED_NOTIFICATIONS'],
  'startForeground(': ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE'],
  'vibrate(': ['VIBRATE'],
};

const kotlinFiles = listFiles(PACKAGE_DIRECTORY, /\.kt$/);
const xmlFiles = listFiles(MAIN_DIRECTORY, /\.xml$/);
const declaredPermissions = findMatches(
  [MANIFEST],
  /<uses-permission android:name="android\.permission\.(\w+)" \/>/g,
);

/** Resources as `type/name`, whether they are files or entries of a values file. */
function listDefinedResources(): string[] {
  const valuesDirectory = `${MAIN_DIRECTORY}/res/values`;
  const values = ['color', 'string', 'style'].flatMap(type =>
    findMatches(
      [`${valuesDirectory}/${type}s.xml`],
      new RegExp(`<${type} name="(\\w+)"`, 'g'),
    ).map(name => `${type}/${name}`),
  );
  const files = listFiles(`${MAIN_DIRECTORY}/res`, /\.(xml|png)$/).map(path =>
    path.replace(/.*\/res\/([a-z]+)[^/]*\/(\w+)\.\w+$/, '$1/$2'),
  );
  return [...values, ...files];
}

test('the manifest and resources are well-formed XML', () => {
  for (const path of xmlFiles) {
    assert.equal(XMLValidator.validate(readText(path)), true, path);
  }
});

test('the manifest declares exactly the components in the source', () => {
  const expected = kotlinFiles
    .filter(path => COMPONENT_PATTERN.test(readText(path)))
    .map(path =>
      relative(PACKAGE_DIRECTORY, path).replace('.kt', '').replaceAll('/', '.'),
    );
  assert.deepEqual(
    findMatches([MANIFEST], /android:name="\.([\w.]+)"/g),
    expected.sort(),
  );
});

test('the manifest declares every permission that the app requests', () => {
  const expected = findMatches(['src/phone/permissions.ts'], /ANDROID\.(\w+)/g);
  assert.deepEqual(listMissing(expected, declaredPermissions), []);
});

test('the manifest declares every permission that the Kotlin needs', () => {
  const source = kotlinFiles.map(readText).join('\n');
  const expected = Object.entries(PERMISSIONS_BY_CALL).flatMap(
    ([call, permissions]) => (source.includes(call) ? permissions : []),
  );
  assert.deepEqual(listMissing(expected, declaredPermissions), []);
});

test('every referenced resource is defined', () => {
  const kotlinReferences = findMatches(kotlinFiles, /\bR\.(\w+\.\w+)/g);
  // AppCompat defines the resources that start with abc_.
  const xmlReferences = findMatches(xmlFiles, /@(\w+\/(?!abc_)\w+)/g);
  const expected = [
    ...kotlinReferences.map(reference => reference.replace('.', '/')),
    ...xmlReferences,
  ];
  assert.deepEqual(listMissing(expected, listDefinedResources()), []);
});

test('each system string is in every language', () => {
  const paths = listFiles(MAIN_DIRECTORY, /strings\.xml$/);
  const namePattern = /<string name="(\w+)">/g;
  const expected = findMatches(paths, namePattern);
  assert.deepEqual(
    paths.map(path => findMatches([path], namePattern)),
    LANGUAGES.map(() => expected),
  );
});

test('Gradle bundles the assets directory', () => {
  assert.match(
    readText('android/app/build.gradle'),
    /assets\.srcDir .*"assets"/,
  );
});

test('every signal has a sound file', () => {
  const expected = Object.values(BLAST_COUNTS).map(
    blastCount => `assets/sounds/whistle-${blastCount}.wav`,
  );
  assert.deepEqual(listFiles('assets/sounds', /whistle/), expected.sort());
});
