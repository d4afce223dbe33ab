import { App } from '@margenda/mobile/src/components/shell/App.js';
import { render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { PageView, WebPage } from './stand-ins/views.js';

/** Draws the real screens of a launched tablet. Jest runs from the project's root. */
export function showApp(tablet, { location = '/' } = {}) {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  const runtime = { ...tablet.runtime, adapters: { PageView, WebPage, ...tablet.adapters } };
  return render(
    <App runtime={runtime} context={getMockContext('./mobile/app')} location={location} />,
  );
}
