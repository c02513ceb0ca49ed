// Checks the production bundles and the generated native projects, without a native toolchain.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';

const MAX_BUNDLE_BYTES = 6_000_000;
const PLATFORMS = ['ios', 'android'];
const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.lopin.example',
  EXPO_PUBLIC_OPERATOR_NAME: 'operator-name',
  EXPO_PUBLIC_OPERATOR_REGISTRATION: 'operator-registration',
  EXPO_PUBLIC_OPERATOR_ADDRESS: 'operator-address',
  EXPO_PUBLIC_OPERATOR_EMAIL: 'contact@lopin.example',
  EXPO_PUBLIC_OPERATOR_HOST: 'operator-host',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
};

const projectDirectory = fileURLToPath(new URL('..', import.meta.url));
const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lopin-release-'));
after(() => fs.rmSync(temporaryDirectory, { recursive: true }));

function runExpo(cwd, args, settings = {}) {
  const cliPath = path.join(projectDirectory, 'node_modules/expo/bin/cli');
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    // Metro caches inlined EXPO_PUBLIC_ values in TMPDIR; a later export must not reuse these.
    TMPDIR: temporaryDirectory,
    ...SETTINGS,
    ...settings,
  };
  return spawnSync(process.execPath, [cliPath, ...args], { cwd, env, encoding: 'utf8' });
}

function assertSuccess({ status, stdout, stderr }) {
  assert.equal(status, 0, stdout + stderr);
}

/** Prebuild writes ios/ and android/ and edits package.json, so it runs in a copy. */
function copyProject() {
  const directory = fs.mkdtempSync(path.join(temporaryDirectory, 'project-'));
  for (const name of ['package.json', 'app.config.ts', 'index.ts', 'assets', 'plugins']) {
    fs.cpSync(path.join(projectDirectory, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(projectDirectory, 'node_modules'), path.join(directory, 'node_modules'));
  return directory;
}

function findAll(text, pattern) {
  return Array.from(text.matchAll(pattern), (match) => match[1]).sort();
}

describe('production bundles', () => {
  const outputDirectory = path.join(temporaryDirectory, 'export');
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  before(() => assertSuccess(runExpo(projectDirectory, args)));

  function getBundlePath(platform) {
    const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json')));
    return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  }

  for (const platform of PLATFORMS) {
    test(`${platform} holds no development code`, () => {
      const { sources } = JSON.parse(fs.readFileSync(`${getBundlePath(platform)}.map`));
      const developmentPattern = /^\/(dev|test|e2e)\/|\/react-native-web\//;

      // Also shows that the paths have the form that the pattern expects.
      assert.ok(sources.includes('/src/App.tsx'), 'The source map does not list /src/App.tsx.');
      assert.deepEqual(
        sources.filter((source) => developmentPattern.test(source)),
        [],
      );
    });

    test(`${platform} is Hermes bytecode under ${MAX_BUNDLE_BYTES} bytes`, (context) => {
      const bundlePath = getBundlePath(platform);
      const { size } = fs.statSync(bundlePath);
      context.diagnostic(`${size} bytes`);

      assert.equal(path.extname(bundlePath), '.hbc');
      assert.ok(size < MAX_BUNDLE_BYTES, `The bundle has ${size} bytes.`);
    });
  }
});

describe('native projects', () => {
  const directory = copyProject();
  const readFile = (name) => fs.readFileSync(path.join(directory, name), 'utf8');
  const readManifest = () => readFile('android/app/src/main/AndroidManifest.xml');
  before(() => assertSuccess(runExpo(directory, ['prebuild', '--no-install'])));

  test('iOS excludes the reply photos from backups', () => {
    const pattern = /"reply-photos"[^}]+isExcludedFromBackup = true/;
    assert.match(readFile('ios/Lopin/AppDelegate.swift'), pattern);
  });

  test('Android excludes files from backups and from device transfers', () => {
    const rules = readFile(
      'node_modules/expo-secure-store/android/src/main/res/xml/secure_store_data_extraction_rules.xml',
    );

    assert.match(readManifest(), /allowBackup="false"/);
    assert.match(readManifest(), /dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
    assert.deepEqual(findAll(rules, /<include domain="(\w+)"/g), ['sharedpref', 'sharedpref']);
  });

  test('iOS links Google Maps with its key', () => {
    assert.match(readFile('ios/Podfile'), /react-native-maps\/Google/);
    assert.match(readFile('ios/Lopin/AppDelegate.swift'), /provideAPIKey\("ios-maps-key"\)/);
  });

  test('Android has its Google Maps key', () => {
    assert.match(readManifest(), /geo\.API_KEY" android:value="android-maps-key"/);
  });

  test('iOS explains only the permissions in use, in French and English', () => {
    const expected = ['Camera', 'LocationWhenInUse', 'PhotoLibrary'];
    const findKeys = (name) => findAll(readFile(name), /NS(\w+)UsageDescription/g);

    // expo-dev-client adds LocalNetwork, with a build phase that removes it from a release.
    assert.deepEqual(findKeys('ios/Lopin/Info.plist'), [...expected, 'LocalNetwork'].sort());
    assert.deepEqual(findKeys('ios/Lopin/Supporting/fr.lproj/InfoPlist.strings'), expected);
    assert.deepEqual(findKeys('ios/Lopin/Supporting/en.lproj/InfoPlist.strings'), expected);
  });

  test('Android declares only the permissions in use', () => {
    const pattern = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g;
    const expected = [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ];

    assert.deepEqual(findAll(readManifest(), pattern), expected);
  });
});

describe('missing settings', () => {
  for (const platform of PLATFORMS) {
    const name = `GOOGLE_MAPS_${platform.toUpperCase()}_API_KEY`;
    test(`the ${platform} build fails without ${name}`, () => {
      const args = ['prebuild', '--no-install', '--platform', platform];
      const directory = copyProject();
      const { status, stderr } = runExpo(directory, args, { [name]: '' });

      assert.equal(status, 1);
      assert.match(stderr, new RegExp(`^error: Set ${name} `, 'm'));
      assert.ok(!fs.existsSync(path.join(directory, platform)), `${platform}/ was created.`);
    });
  }

  for (const [name, value] of [
    ['EXPO_PUBLIC_API_URL', ''],
    ['EXPO_PUBLIC_API_URL', 'http://api.lopin.example'],
    ['EXPO_PUBLIC_OPERATOR_NAME', ''],
  ]) {
    test(`a release fails with ${name}="${value}"`, () => {
      const bundlePath = path.join(temporaryDirectory, 'index.bundle');
      const args = [
        'export:embed',
        '--platform',
        'android',
        '--dev',
        'false',
        '--bundle-output',
        bundlePath,
      ];
      const { status, stderr } = runExpo(projectDirectory, args, { [name]: value });

      assert.equal(status, 1);
      assert.match(stderr, new RegExp(`^error: Set ${name} `, 'm'));
    });
  }
});
