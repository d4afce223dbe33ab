import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// The background sync runs while the iPad is locked, and no secret may move to another device.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  get: (name) => getItemAsync(name, OPTIONS),
  set: (name, value) => setItemAsync(name, value, OPTIONS),
  remove: (name) => deleteItemAsync(name, OPTIONS),
};
