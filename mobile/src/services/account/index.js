import { createAccount } from './account.service.js';
import { createApi } from './api.service.js';
import { createConnection } from './connection.service.js';
import { createKeychain } from './keychain.service.js';
import { createLock } from './lock.service.js';
import { createSession } from './session.service.js';
import { createSettings } from './settings.service.js';
import { createVault } from './vault.service.js';

/** Who the member is, and how their council's server is reached. */
export function createAccountServices(services) {
  const keychain = createKeychain(services);
  const account = createAccount({ ...services, keychain });
  const settings = createSettings(services);
  const connection = createConnection(services);
  const api = createApi({ ...services, keychain, account });
  return { keychain, account, settings, connection, api };
}

/** What opens, locks and closes the store. */
export function createAccessServices(services) {
  const { lock, lockWorker } = createLock(services);
  const vault = createVault({ ...services, workers: [lockWorker, ...services.workers] });
  return { lock, session: createSession({ ...services, vault, lock }) };
}
