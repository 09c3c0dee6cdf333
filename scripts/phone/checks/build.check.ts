// Checks what .ci/phone generates in build/phone: codegen output, autolinking and source maps.
import assert from 'node:assert/strict';
import { basename, relative } from 'node:path';
import { test } from 'node:test';
import { z } from 'zod';
import { dependencies } from '../../../package.json';
import { findMatches, listFiles, listMissing, readText } from './sourceFiles';

const OUTPUT_DIRECTORY = 'build/phone';
const IOS_ONLY_MODULES = ['NativeBilling'];
const JAVASCRIPT_ONLY_PACKAGES = ['react-native', 'lucide-react-native'];

const moduleNames = listFiles('src/phone/specs', /\/Native\w+\.ts$/).map(path =>
  basename(path, '.ts'),
);

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.record(z.string(), z.unknown()) }),
  ),
});

function readOutputJson(fileName: string): unknown {
  return JSON.parse(readText(`${OUTPUT_DIRECTORY}/${fileName}`));
}

function readFileContaining(paths: string[], text: string): string {
  const content = paths.map(readText).find(source => source.includes(text));
  assert.ok(content, `No file contains ${text}`);
  return content;
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

/** `void stop(String id)` becomes `override fun stop(id: String)`. */
function convertToKotlinSignature(javaSignature: string): string {
  return javaSignature
    .replace(/^\w+ /, '')
    .replace(
      /(\w)(\w*) (\w+)/g,
      (_, initial: string, rest: string, name: string) =>
        `${name}: ${initial.toUpperCase()}${rest}`,
    )
    .replace(/^/, 'override fun ');
}

function listUnimplemented(signatures: string[], source: string): string[] {
  return signatures.filter(
    signature =>
      !removeWhitespace(source).includes(removeWhitespace(signature)),
  );
}

for (const name of moduleNames) {
  test(`${name} implements its generated Objective-C++ protocol`, () => {
    const headers = listFiles(OUTPUT_DIRECTORY, /\/LinecutterSpecs\.h$/);
    const signatures = findMatches(
      headers,
      new RegExp(`@protocol ${name}Spec <[^>]*>([^@]*)@end`, 'g'),
    ).flatMap(protocol => protocol.split(';'));
    const source = readFileContaining(
      listFiles('ios/Linecutter', /\.mm$/),
      `<${name}Spec>`,
    );
    assert.deepEqual(listUnimplemented(signatures, source), []);
  });
}

for (const name of listMissing(moduleNames, IOS_ONLY_MODULES)) {
  const kotlinFiles = listFiles('android/app/src', /\.kt$/);

  test(`${name} overrides its generated Java methods`, () => {
    const signatures = findMatches(
      listFiles(OUTPUT_DIRECTORY, new RegExp(`/${name}Spec\\.java$`)),
      /public abstract (\w+ \w+\(.*\));/g,
    ).map(convertToKotlinSignature);
    const source = readFileContaining(kotlinFiles, ` ${name}Spec(`);
    assert.deepEqual(listUnimplemented(signatures, source), []);
  });

  test(`${name} is registered on Android`, () => {
    assert.ok(findMatches(kotlinFiles, /(\w+)Spec\.NAME to/g).includes(name));
  });
}

for (const platform of ['ios', 'android']) {
  test(`every native library is autolinked on ${platform}`, () => {
    const config = autolinkingSchema.parse(readOutputJson('autolinking.json'));
    const unlinked = Object.keys(dependencies)
      .filter(name => name.includes('react-native'))
      .filter(name => !config.dependencies[name]?.platforms[platform]);
    assert.deepEqual(listMissing(unlinked, JAVASCRIPT_ONLY_PACKAGES), []);
  });

  test(`the ${platform} release bundle holds no development or server code`, () => {
    const { sources } = sourceMapSchema.parse(
      readOutputJson(`${platform}.map`),
    );
    const paths = sources.map(source => relative('.', source));
    assert.ok(paths.includes('App.tsx'));
    assert.deepEqual(
      paths.filter(path =>
        /^(dev|test|scripts|server|src\/__tests__)\//.test(path),
      ),
      [],
    );
  });
}
