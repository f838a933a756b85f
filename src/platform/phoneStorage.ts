import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../ports/device';

export const phoneStorage: KeyValueStorage = AsyncStorage;
