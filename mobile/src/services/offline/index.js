export function createStoreServices() {
  return { storeWorker: { load() {}, start() {}, stop() {} } };
}
