export function createPushServices() {
  return { pushWorker: { load() {}, start() {}, stop() {} } };
}
