import { createI18n } from './i18n/index.js';
import { createServices } from './services/index.js';
import { createStore } from './store/index.js';

/** All that lives outside React. It is made once, so the background task shares it. */
export function createRuntime(adapters) {
  const { store, state } = createStore();
  const i18n = createI18n(adapters.system.languages());
  const services = createServices({ adapters, state, i18n });
  return { adapters, store, state, i18n, services };
}
