import { createSwitchable } from './switchable.js';

/** A PushService that has a message when told to. Set `permission` to `denied` to block it. */
export function createFakePush() {
  const messages = createSwitchable(null);
  const fake = {
    permission: 'granted',
    register: async () => 'fake-device-token',
    onMessage: messages.subscribe,
    permissionState: async () => fake.permission,
    emit: () => messages.set({ type: 'changed' }),
  };
  return fake;
}
