import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/components/shell/App.js';
import { createRuntime } from './src/runtime.js';

const routes = require.context('./app');

/** Starts Margenda on the adapters that an entry point hands in. */
export function startApp(adapters) {
  const runtime = createRuntime(adapters);
  const { push, session, reportProblem } = runtime.services;
  preventAutoHideAsync().catch(reportProblem);
  adapters.runInBackground(() => push.syncInBackground(session)).catch(reportProblem);
  registerRootComponent(function Margenda() {
    return <App runtime={runtime} context={routes} />;
  });
  return runtime;
}
