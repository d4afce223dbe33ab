import { once } from 'node:events';
import express from 'express';
import { allowPreview } from '../../allowPreview.js';
import { createFaults } from '../../fake-server/faults.js';

/** Serves `handle` on a free port, behind the fault switches and a record of the requests. */
export async function listen(handle) {
  const { setFaults, middleware: faults } = createFaults();
  const requests = [];
  const unanswered = new Set();

  function record(request, response, next) {
    requests.push({ method: request.method, path: request.path });
    unanswered.add(response);
    response.on('close', () => unanswered.delete(response));
    next();
  }

  const server = express().use(allowPreview, record, faults, handle).listen(0, '127.0.0.1');
  // On a busy machine a client could otherwise reuse a connection just as it is being closed.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    setFaults,
    takeRequests: () => requests.splice(0),
    reset() {
      setFaults([]);
      requests.length = 0;
      for (const response of unanswered) response.destroy();
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
