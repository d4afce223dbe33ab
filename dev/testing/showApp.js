import path from 'node:path';
import { App } from '@margenda/mobile/src/components/shell/App.js';
import { fireEvent, render, screen } from '@testing-library/react-native';
// expo-router/testing-library would replace Reanimated by a mock in which the viewer cannot move.
import { requireContext } from 'expo-router/internal/testing';
import { PageView, WebPage } from './stand-ins/views.js';

/** Draws the real screens of a launched tablet. Jest runs from the project's root. */
export function showApp(tablet, { location = '/' } = {}) {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  const runtime = { ...tablet.runtime, adapters: { PageView, WebPage, ...tablet.adapters } };
  return render(
    <App
      runtime={runtime}
      context={requireContext(path.resolve('mobile/app'))}
      location={location}
    />,
  );
}

/** Taps the control with this name, once it is there. */
export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
