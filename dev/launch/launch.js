import { once } from 'node:events';
import { createServer } from 'node:http';
import { describeError } from '@margenda/backend/src/errors.js';
import { PublicationRefused } from '@margenda/backend/src/services/publishing/PublicationRefused.js';
import express from 'express';
import { allowPreview } from '../allowPreview.js';
import { LOGINS } from '../demo/logins.js';
import { publishDemo } from '../demo/publishDemo.js';
import { startPreview } from '../preview/startPreview.js';
import { checkPort, listenOn, LOOPBACK, urlOf } from './ports.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

async function refreshDemo(backend) {
  console.error('Publishing the demo council …');
  try {
    await publishDemo(backend, new Date());
  } catch (error) {
    // A developer's own task may hold on to one of the demo's dated papers.
    if (!(error instanceof PublicationRefused)) throw error;
    console.error(`The demo council stays as it was. ${error.message}`);
  }
}

function describeLogins() {
  const lines = LOGINS.map(({ username, password, hint }) => `${username} / ${password} (${hint})`);
  return ['Test logins:', ...lines].join('\n  ');
}

async function start(openBackend, { stopSignal, onStop }) {
  const backend = await openBackend();
  onStop(backend.close);

  const server = createServer(express().use(allowPreview, backend.createApp({ stopSignal })));
  await listenOn(server, 'PORT', process.env.HOST?.trim() || LOOPBACK);
  onStop(() => server.close().closeAllConnections());
  const previewPort = await checkPort('PREVIEW_PORT');

  await refreshDemo(backend);
  if (stopSignal.aborted) return;

  console.error('Starting the preview …');
  const preview = await startPreview({ port: previewPort });
  onStop(preview.stop);

  console.log(`\nServer: ${urlOf(server)}\nPreview: ${preview.url}\n`);
  console.log(`${describeLogins()}\n\n${backend.advice}\n\nCtrl-C stops everything.`);
}

/**
 * Serves the demo council and the browser preview until the process is told to stop.
 * `openBackend` gives `{ store, files, createApp, close, advice }`.
 */
export async function launch(openBackend) {
  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort');
  for (const signal of STOP_SIGNALS) process.on(signal, () => stopping.abort());

  const stopSteps = [];
  const onStop = (step) => stopSteps.unshift(step);
  try {
    await start(openBackend, { stopSignal: stopping.signal, onStop });
    await stopped;
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
  for (const step of stopSteps) await step();
}
