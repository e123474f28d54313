import AsyncStorage from '@react-native-async-storage/async-storage';

// The version is part of each key, so a release never overwrites a format that it cannot read.
const FORMAT_VERSION = 1;

export class StorageError extends Error {
  constructor(key, cause) {
    super(`Could not write the storage key ${key}`, { cause });
    this.name = 'StorageError';
  }
}

export function buildStorageKey(...segments) {
  return ['crumbwise', `v${FORMAT_VERSION}`, ...segments].join(':');
}

export function buildAccountKey(userId, name) {
  return buildStorageKey('account', userId, name);
}

/** Returns null for a missing or malformed value. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export async function readJson(key) {
  return parseJson(await AsyncStorage.getItem(key));
}

/** @throws {StorageError} */
export async function writeJson(key, value) {
  try {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  } catch (error) {
    throw new StorageError(key, error);
  }
}

export async function findKeys(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
