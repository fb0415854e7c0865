import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, it } from 'node:test';
import { runExpo } from './runExpo';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'monooto-prebuild-'));

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

/** The permissions that the source sets' manifests request or remove, without the common prefix. */
function readPermissions(sourceSets: string[]) {
  const tags = sourceSets.flatMap(
    (sourceSet) =>
      readProjectFile(`android/app/src/${sourceSet}/AndroidManifest.xml`).match(
        /<uses-permission .*?>/g,
      ) ?? [],
  );
  const getName = (tag: string) => /android:name="(?:android\.permission\.)?(.*?)"/.exec(tag)![1]!;
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return { removed, requested: tags.map(getName).filter((name) => !removed.includes(name)) };
}

before(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(
    ['prebuild', '--no-install', '--template', path.resolve('node_modules/expo/template.tgz')],
    projectDirectory,
  );
});

after(() => rmSync(projectDirectory, { recursive: true }));

void it('turns Android cloud backup off', () => {
  assert.match(
    readProjectFile('android/app/src/main/AndroidManifest.xml'),
    /android:allowBackup="false"/,
  );
});

void it('requests only VIBRATE in the manifests of an Android release', () => {
  assert.deepEqual(readPermissions(['main', 'release']).requested, ['VIBRATE']);
});

for (const name of [
  'INTERNET',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
]) {
  void it(`removes ${name} from an Android release even if a library requests it`, () => {
    assert.ok(readPermissions(['main', 'release']).removed.includes(name));
  });
}

void it('keeps INTERNET in an Android debug build, for Metro', () => {
  assert.ok(readPermissions(['main', 'debug']).requested.includes('INTERNET'));
});

void it('gives iOS no entitlement', () => {
  assert.doesNotMatch(readProjectFile('ios/Monooto/Monooto.entitlements'), /<key>/);
});

void it('links the iOS subscriber that excludes the database from backups', () => {
  const linkedModules = execSync('npx expo-modules-autolinking resolve --platform apple --json', {
    encoding: 'utf8',
  });
  assert.match(linkedModules, /BackupExclusionSubscriber/);
});

void it('compiles the iOS release bytecode with a separate source map', () => {
  assert.match(readProjectFile('ios/Monooto.xcodeproj/project.pbxproj'), /SOURCEMAP_FILE = /);
});

void it('adopts the iOS scene lifecycle', () => {
  assert.match(readProjectFile('ios/Monooto/Info.plist'), /UIApplicationSceneManifest/);
});

for (const filePath of [
  'ios/Monooto/Supporting/ja.lproj/InfoPlist.strings',
  'android/app/src/main/res/values-b+ja/strings.xml',
]) {
  void it(`writes the Japanese app name to ${filePath}`, () => {
    assert.match(readProjectFile(filePath), /ものおと/);
  });
}
