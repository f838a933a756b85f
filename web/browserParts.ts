import AsyncStorage from '@react-native-async-storage/async-storage';
import type { LatLon } from '../src/domain/geo/sphere';
import type { Clock } from '../src/ports/clock';
import type { PermissionKind } from '../src/ports/device';
import type { Parts, TileSource } from '../src/ports/parts';
import type { Radio } from '../src/ports/radio';
import { createHttpGeocoder } from '../src/services/httpGeocoder';
import { changeDemo, phoneNotified, type DemoStore } from './demoStore';

const drawnTiles = (datum: TileSource['datum']): TileSource => ({
  url: `${window.location.origin}/tiles/${datum}/{z}/{x}/{y}.svg`,
  datum,
  deepestZoom: 21,
  attribution: datum === 'gcj02' ? 'Drawn demo map, GCJ-02' : 'Drawn demo map',
});

function download(fileName: string, text: string) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}

/** The phone as a browser plays it. What a phone's system would show goes to the panel. */
export function browserParts(
  demo: DemoStore,
  clock: Clock,
  radio: Radio,
  ownerAt: () => LatLon,
): Parts {
  const isAllowed = (kind: PermissionKind | 'notifications') =>
    !demo.getState().denied[kind];
  const answer = (kind: PermissionKind) =>
    Promise.resolve(
      isAllowed(kind) ? ('granted' as const) : ('blocked' as const),
    );
  const mayNotify = () => Promise.resolve(isAllowed('notifications'));
  const note = (title: string, body: string) =>
    demo.dispatch(phoneNotified({ at: clock.wallMs(), title, body }));

  return {
    clock,
    radio,
    storage: AsyncStorage,
    notifier: {
      requestPermission: mayNotify,
      isAllowed: mayNotify,
      show: ({ title, body }) =>
        isAllowed('notifications') && note(title, body),
      // A closed tab can show nothing, and the panel keeps every notice as a record.
      schedule() {},
      dismiss() {},
      onAction: () => () => {},
    },
    keepAlive: {
      hold(title, body) {
        demo.dispatch(changeDemo({ standingNotice: `${title}. ${body}` }));
        return Promise.resolve();
      },
      release: () => demo.dispatch(changeDemo({ standingNotice: null })),
    },
    lifecycle: {
      isForeground: () => !document.hidden,
      onChange(listener) {
        const report = () => listener(!document.hidden);
        document.addEventListener('visibilitychange', report);
        return () => document.removeEventListener('visibilitychange', report);
      },
    },
    permissions: {
      check: answer,
      request: answer,
      openAppSettings: () =>
        note(
          'System settings',
          'A phone would open its settings. Use the switches under Phone.',
        ),
      openBluetoothSettings: () =>
        note(
          'Bluetooth settings',
          'A phone would open them. Use the switches under Phone.',
        ),
    },
    locator: {
      watch(listener) {
        const report = () => listener(ownerAt());
        const first = window.setTimeout(report);
        const later = window.setInterval(report, 2000);
        return () =>
          [first, later].forEach(timer => window.clearTimeout(timer));
      },
    },
    sharing: { shareCsv: download, clearCache: () => Promise.resolve() },
    haptics: { buzz: buzz => demo.dispatch(changeDemo({ buzz })) },
    geocoder: createHttpGeocoder('/places'),
    maps: {
      hasGoogleKey: false,
      globalTiles: drawnTiles('wgs84'),
      chinaTiles: drawnTiles('gcj02'),
    },
  };
}
