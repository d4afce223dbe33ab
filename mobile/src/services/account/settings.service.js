import { DEFAULT_SETTINGS } from '../../config/settings.js';
import { amendFact, readFact } from '../../db/facts.js';

/** Keeps the settings. The services that a setting concerns watch `state.settings`. */
export function createSettings({ db, state }) {
  return {
    async load() {
      state.settings.set({ ...DEFAULT_SETTINGS, ...(await db.read(readFact, 'settings')) });
    },

    async update(changes) {
      await db.write(amendFact, 'settings', changes);
      state.settings.set(changes);
    },
  };
}
