import { wrap } from 'comlink';

const worker = wrap(new Worker('/database.worker.js', { type: 'module' }));

export const database = {
  exists: () => worker.exists(),
  sizeBytes: () => worker.sizeBytes(),
  remove: () => worker.remove(),

  async open() {
    await worker.open();
    return {
      exec: (script) => worker.exec(script),
      run: (statement, values) => worker.run(statement, values),
      all: (statement, values) => worker.all(statement, values),
      close: () => worker.close(),
    };
  },
};
