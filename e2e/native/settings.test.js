// What `expo prebuild` writes for Xcode and Gradle. Writing it needs neither.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '@margenda/dev/expo.js';

const copy = mkdtempSync(path.join(tmpdir(), 'margenda-prebuild-'));
const app = path.join(copy, 'mobile');

const read = (file) => readFileSync(path.resolve(app, file), 'utf8');
const readPlist = (file) => read(`ios/Margenda/${file}`).replace(/>\s+</g, '><');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const allMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

beforeAll(async () => {
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join('mobile', entry), path.join(app, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'), 'junction');
  await runExpo(app, ['prebuild', '--no-install']);
}, 300_000);

afterAll(() => rmSync(copy, { recursive: true }));

/** Gradle merges these into the app's own manifest. */
function libraryManifests() {
  const ask = (command) => {
    const args = [require.resolve('expo/bin/autolinking'), command, '--platform=android', '--json'];
    return JSON.parse(execFileSync(process.execPath, args, { cwd: app }));
  };
  const folders = [
    ...ask('resolve').modules.flatMap(({ projects }) => projects),
    ...Object.values(ask('react-native-config').dependencies).map((each) => each.platforms.android),
  ];
  const files = folders.map(({ sourceDir }) =>
    path.join(sourceDir, 'src/main/AndroidManifest.xml'),
  );
  return files.filter(existsSync).map(read);
}

describe('on Android', () => {
  test('no paper goes into a backup or moves to another device', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('dataExtractionRules="@xml/secure_store_data_extraction_rules"');
  });

  test('nothing travels unencrypted', () => {
    expect(manifest()).toContain('android:usesCleartextTraffic="false"');
  });

  test('the database is built with encryption and full-text search', () => {
    expect(read('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
    expect(read('android/gradle.properties')).toContain('expo.sqlite.enableFTS=true');
  });

  test('the app and its libraries get no needless permission', () => {
    const everyManifest = [manifest(), ...libraryManifests()].join('');
    const asked = allMatches(everyManifest, /<uses-permission\s+android:name="([^"]+)"/g);
    const blocked = allMatches(manifest(), /android:name="([^"]+)"[^>]*tools:node="remove"/g);
    const granted = [...new Set(asked)].filter((permission) => !blocked.includes(permission));

    expect(granted.sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test('turning the tablet, split screen and a keyboard do not close the paper being read', () => {
    const [changes] = allMatches(manifest(), /android:configChanges="([^"]+)"/g);

    expect(changes.split('|')).toEqual(
      expect.arrayContaining(['orientation', 'smallestScreenSize', 'keyboard', 'navigation']),
    );
  });

  test('the member can hold the tablet either way', () => {
    expect(manifest()).toContain('android:screenOrientation="unspecified"');
  });
});

describe('on iOS', () => {
  test('nothing travels unencrypted', () => {
    expect(readPlist('Info.plist')).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(readPlist('Info.plist')).toContain('<key>NSAllowsLocalNetworking</key><false/>');
  });

  test('the system keeps no copy of what the server sent', () => {
    expect(read('ios/Margenda/AppDelegate.swift')).toContain(
      'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)',
    );
  });

  test('the database is built with encryption and full-text search', () => {
    expect(JSON.parse(read('ios/Podfile.properties.json'))).toMatchObject({
      'expo.sqlite.useSQLCipher': 'true',
      'expo.sqlite.enableFTS': 'true',
    });
  });

  test('the app asks for Face ID and for no other right', () => {
    expect(allMatches(readPlist('Info.plist'), /<key>NS(\w+)UsageDescription/g)).toEqual([
      'FaceID',
    ]);
    expect(readPlist('Margenda.entitlements')).not.toContain('<key>');
  });

  test('the system may let the app sync in the background', () => {
    expect(readPlist('Info.plist')).toMatch(
      /UIBackgroundModes<\/key><array>(<string>\w+<\/string>)*<string>processing/,
    );
    expect(readPlist('Info.plist')).toContain('BGTaskSchedulerPermittedIdentifiers');
  });

  test('the Files app cannot show the papers', () => {
    expect(readPlist('Info.plist')).not.toMatch(/UIFileSharingEnabled|UISupportsDocumentBrowser/);
  });

  test('the member can hold an iPad either way, and split its screen', () => {
    const [orientations] = allMatches(
      readPlist('Info.plist'),
      /~ipad<\/key><array>(.*?)<\/array>/g,
    );

    expect(read('ios/Margenda.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
    expect(allMatches(orientations, /UIInterfaceOrientation(\w+)/g)).toHaveLength(4);
    expect(readPlist('Info.plist')).toContain('<key>UIRequiresFullScreen</key><false/>');
  });
});
