import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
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
    const follow = (enableHighAccuracy: boolean, onError: () => void) =>
      Geolocation.watchPosition(
        ({ coords }) =>
          listener({ lat: coords.latitude, lon: coords.longitude }),
        onError,
        { enableHighAccuracy, distanceFilter: REPORT_EVERY_M },
      );
    let watchId = follow(true, () => {
      // Allowed only approximate location, Android refuses a precise watch outright.
      if (Platform.OS === 'android') {
        Geolocation.clearWatch(watchId);
        watchId = follow(false, () => listener(null));
      }
      listener(null);
    });
    return () => Geolocation.clearWatch(watchId);
  },
};
