import Geolocation from '@react-native-community/geolocation';
import type { OwnerLocator } from '../ports/device';

/** The library's default is 100 m, more than a whole garden. */
const REPORT_EVERY_M = 2;

export const phoneLocator: OwnerLocator = {
  watch(listener) {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
      // Phones in mainland China have no Play services.
      locationProvider: 'android',
    });
    const watchId = Geolocation.watchPosition(
      ({ coords }) => listener({ lat: coords.latitude, lon: coords.longitude }),
      () => listener(null),
      { enableHighAccuracy: true, distanceFilter: REPORT_EVERY_M },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
