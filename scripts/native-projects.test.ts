import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const resolveProjectPath = filePath => path.resolve(__dirname, '..', filePath);
const readProjectFile = filePath => readFileSync(resolveProjectPath(filePath), 'utf8');

describe('an iOS release has no App Transport Security exception', () => {
  test('Info.plist declares none', () => {
    expect(readProjectFile('ios/Sidetowel/Info.plist')).not.toContain('NSAppTransportSecurity');
  });

  test('a build phase adds one only in the Debug configuration', () => {
    // project.pbxproj stores a script as one string, with its quotes and line breaks escaped.
    const debugOnlyBlock = /if \[ \\"\$CONFIGURATION\\" = Debug \]; then\\n.*?\\nfi\\n/;
    const project = readProjectFile('ios/Sidetowel.xcodeproj/project.pbxproj');
    expect(project.match(debugOnlyBlock)?.[0]).toContain('NSAppTransportSecurity');
    expect(project.replace(debugOnlyBlock, '')).not.toContain('NSAppTransportSecurity');
  });
});

describe('an Android release forbids cleartext traffic', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  test("the manifest uses React Native's placeholder, which is false in a release", () => {
    expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
  });

  test('no network security configuration overrides the placeholder', () => {
    expect(manifest).not.toContain('networkSecurityConfig');
  });

  test('build.gradle does not set the placeholder', () => {
    expect(readProjectFile('android/app/build.gradle')).not.toContain('usesCleartextTraffic');
  });

  test('no release source set overrides the manifest', () => {
    expect(readdirSync(resolveProjectPath('android/app/src'))).not.toContain('release');
  });
});
