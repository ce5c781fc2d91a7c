import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createChunkedStorage } from './chunkedStorage';

export function createStorage() {
  // iOS stores a long value as a file of any size, and its multiSet is not atomic.
  return Platform.OS === 'android' ? createChunkedStorage(AsyncStorage) : AsyncStorage;
}
