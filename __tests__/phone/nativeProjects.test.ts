import { XMLParser } from 'fast-xml-parser';
import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import plist from 'plist';
import { displayName, name } from '../../app.json';
import { bootPhone } from './native/bootPhone';

const read = path => readFileSync(path, 'utf8');
const readXml = path =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(readFileSync(path, 'utf8'), true);

function fontFamiliesOn(os) {
  bootPhone(os);
  return Object.values(require('../../src/theme/fontFamily').FONT_FAMILY);
}

describe('Android', () => {
  const MAIN = 'android/app/src/main';
  const kotlin = file =>
    read(`${MAIN}/java/org/dogvirtualfence/app/${file}.kt`);
  const gradle = read('android/app/build.gradle');
  const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
  const { application } = manifest;
  const permissions = Object.fromEntries(
    manifest['uses-permission'].map(({ name: permission, ...attributes }) => [
      permission.replace('android.permission.', ''),
      attributes,
    ]),
  );

  test('asks for these permissions only', () => {
    expect(permissions).toEqual({
      BLUETOOTH_SCAN: { usesPermissionFlags: 'neverForLocation' },
      BLUETOOTH_CONNECT: {},
      BLUETOOTH: { maxSdkVersion: '30' },
      BLUETOOTH_ADMIN: { maxSdkVersion: '30' },
      ACCESS_FINE_LOCATION: {},
      ACCESS_COARSE_LOCATION: {},
      FOREGROUND_SERVICE: {},
      FOREGROUND_SERVICE_CONNECTED_DEVICE: {},
      POST_NOTIFICATIONS: {},
      VIBRATE: {},
      INTERNET: {},
      READ_EXTERNAL_STORAGE: { node: 'remove' },
      WRITE_EXTERNAL_STORAGE: { node: 'remove' },
      SCHEDULE_EXACT_ALARM: { node: 'remove' },
    });
  });

  test("replaces the type of Notifee's three-minute service", () => {
    expect(application.service).toEqual({
      name: 'app.notifee.core.ForegroundService',
      exported: 'false',
      foregroundServiceType: 'connectedDevice',
      replace: 'android:foregroundServiceType',
    });
  });

  test('keeps its data out of backups and transfers', () => {
    expect(application.allowBackup).toBe('false');
    const file = `${MAIN}/res/${application.dataExtractionRules.slice(1)}.xml`;
    const rules = readXml(file)['data-extraction-rules'];
    for (const route of ['cloud-backup', 'device-transfer']) {
      expect(rules[route].exclude.map(({ domain }) => domain)).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
      );
    }
  });

  test('lets no other app stop an alarm', () => {
    expect(application.receiver).toEqual({
      name: '.AlarmActionReceiver',
      exported: 'false',
    });
  });

  test('uses the names that JavaScript uses', () => {
    const { modules } = bootPhone('android');
    const {
      ALARM_ACTION_EVENT,
    } = require('../../src/platform/notifications/androidAlarmNotice');
    const module = kotlin('AlarmNoticeModule');
    const methods = [...module.matchAll(/@ReactMethod\s+fun (\w+)/g)];
    const [, moduleName] = /const val NAME = "(\w+)"/.exec(module);

    expect(methods.map(match => match[1])).toEqual(
      Object.keys(modules[moduleName]),
    );
    expect(kotlin('AlarmActionReceiver')).toContain(`"${ALARM_ACTION_EVENT}"`);
    expect(kotlin('MainApplication')).toContain('add(AlarmNoticePackage())');
    expect(kotlin('MainActivity')).toContain(`"${name}"`);
    expect(
      readXml(`${MAIN}/res/values/strings.xml`).resources.string['#text'],
    ).toBe(displayName);
    expect(existsSync(`${MAIN}/res/drawable/ic_notification.xml`)).toBe(true);
  });

  test('takes the Maps key from .env', () => {
    expect(application['meta-data']).toContainEqual({
      name: 'com.google.android.geo.API_KEY',
      value: '${googleMapsKey}',
    });
    expect(gradle).toContain('scripts/printMapsKey.js');
    expect(gradle).toContain('manifestPlaceholders["googleMapsKey"]');
  });

  test('never signs a release with the debug key', () => {
    expect(gradle.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  test('ships each font that the theme names', () => {
    const weights = JSON.parse(/(\[.*\])\.each \{ weight/.exec(gradle)[1]);
    expect(weights.map(weight => `Inter_${weight}`)).toEqual(
      fontFamiliesOn('android'),
    );
  });
});

describe('iOS', () => {
  const FOLDER = `ios/${name}`;
  const info = plist.parse(read(`${FOLDER}/Info.plist`));
  const project = read(`${FOLDER}.xcodeproj/project.pbxproj`);
  const podfile = read('ios/Podfile');
  const appDelegate = read(`${FOLDER}/AppDelegate.swift`);

  test('runs in the background for Bluetooth only', () => {
    expect(info.UIBackgroundModes).toEqual(['bluetooth-central']);
  });

  test('explains each permission, and compiles no others in', () => {
    const sentence = expect.stringMatching(/^[A-Z].{30,}\.$/);
    expect(
      Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')),
    ).toEqual([
      ['NSBluetoothAlwaysUsageDescription', sentence],
      ['NSBluetoothPeripheralUsageDescription', sentence],
      ['NSLocationWhenInUseUsageDescription', sentence],
    ]);
    expect(podfile).toMatch(
      /^setup_permissions\(\['Bluetooth', 'LocationWhenInUse'\]\)$/m,
    );
  });

  test('may send time-sensitive notifications in both configurations', () => {
    const files = [...project.matchAll(/CODE_SIGN_ENTITLEMENTS = (.+);/g)];
    const entitled = {
      'com.apple.developer.usernotifications.time-sensitive': true,
    };
    expect(files.map(([, file]) => plist.parse(read(`ios/${file}`)))).toEqual([
      entitled,
      entitled,
    ]);
  });

  test("gives Google's map the key from .env before React Native starts", () => {
    expect(podfile).toMatch(/^ +pod 'react-native-maps\/Google'/m);
    expect(project).toMatch(/GoogleMapsKey\.txt[^}]+scripts\/printMapsKey\.js/);
    expect(appDelegate).toMatch(
      /provideGoogleMapsKey\(\)\n[^]+startReactNative[^]+"GoogleMapsKey"/,
    );
  });

  test('uses the names that JavaScript uses', () => {
    expect(appDelegate).toContain(`withModuleName: "${name}"`);
    expect(info.CFBundleDisplayName).toBe(displayName);
  });

  test('ships each font that the theme names, and the icons', () => {
    const paths = [...project.matchAll(/path = "(.+\.ttf)"/g)].map(
      ([, path]) => `ios/${path}`,
    );
    expect(info.UIAppFonts).toEqual([
      ...paths.map(path => basename(path)),
      'MaterialDesignIcons.ttf',
    ]);
    // A font stores its PostScript name in big-endian UTF-16.
    fontFamiliesOn('ios').forEach((family, index) =>
      expect(
        readFileSync(paths[index], 'latin1').includes([...family].join('\0')),
      ).toBe(true),
    );
  });
});
