import { Linking, Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  PermissionAnswer,
  PermissionKind,
  Permissions,
} from '../ports/device';

const { ANDROID, IOS } = PERMISSIONS;
const ANDROID_12 = 31;

function permissionsFor(kind: PermissionKind): Permission[] {
  if (Platform.OS !== 'android') {
    return [kind === 'bluetooth' ? IOS.BLUETOOTH : IOS.LOCATION_WHEN_IN_USE];
  }
  if (kind === 'location') {
    // Android ignores a request for precise location that does not offer the approximate one.
    return [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  }
  return Platform.Version >= ANDROID_12
    ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
    : [ANDROID.ACCESS_FINE_LOCATION];
}

function answerOf(
  kind: PermissionKind,
  statuses: PermissionStatus[],
): PermissionAnswer {
  const isGranted =
    kind === 'location'
      ? statuses.includes('granted')
      : // Where Bluetooth is unavailable no prompt helps, and the radio can say why.
        statuses.every(status => ['granted', 'unavailable'].includes(status));
  if (isGranted) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

const ask = (query: typeof checkMultiple, kind: PermissionKind) =>
  query(permissionsFor(kind)).then(
    statuses => answerOf(kind, Object.values(statuses)),
    () => 'denied' as const,
  );

const openAppSettings = () => void openSettings().catch(console.warn);

export const phonePermissions: Permissions = {
  check: kind => ask(checkMultiple, kind),
  async request(kind) {
    const answer = await ask(requestMultiple, kind);
    // With Bluetooth off, iOS answers a request `unavailable` whatever the owner chose.
    return Platform.OS === 'ios' ? ask(checkMultiple, kind) : answer;
  },
  openAppSettings,
  openBluetoothSettings() {
    if (Platform.OS === 'android') {
      Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS').catch(
        openAppSettings,
      );
    } else {
      // iOS lets an app open only its own page.
      openAppSettings();
    }
  },
};
