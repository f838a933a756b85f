import { createBleRadio } from '../platform/bluetooth/bleRadio';
import { createPhoneKeepAlive } from '../platform/notifications/phoneKeepAlive';
import { createPhoneNotifier } from '../platform/notifications/phoneNotifier';
import { phoneClock } from '../platform/phoneClock';
import { phoneConfig } from '../platform/phoneConfig';
import { phoneHaptics } from '../platform/phoneHaptics';
import { phoneLifecycle } from '../platform/phoneLifecycle';
import { phoneLocator } from '../platform/phoneLocator';
import { phonePermissions } from '../platform/phonePermissions';
import { phoneSharing } from '../platform/phoneSharing';
import { phoneStorage } from '../platform/phoneStorage';
import type { Parts } from '../ports/parts';
import { createHttpGeocoder } from '../services/httpGeocoder';

/** Geocoders refuse a library's default one. It names the app, and nothing about the phone. */
const GEOCODER_HEADERS = { 'User-Agent': 'DogVirtualFence' };

export function createPhoneParts(): Parts {
  const { maps, geocoderUrl, faults } = phoneConfig;
  faults.forEach(fault => console.warn(`.env: ${fault}`));
  return {
    clock: phoneClock,
    radio: createBleRadio(),
    storage: phoneStorage,
    notifier: createPhoneNotifier(),
    keepAlive: createPhoneKeepAlive(),
    lifecycle: phoneLifecycle,
    permissions: phonePermissions,
    locator: phoneLocator,
    sharing: phoneSharing,
    haptics: phoneHaptics,
    geocoder: geocoderUrl
      ? createHttpGeocoder(geocoderUrl, GEOCODER_HEADERS)
      : null,
    maps,
  };
}
