import { AppState } from 'react-native';

// Early in a launch the state can be unknown.
const describe = (state) => (['active', 'inactive'].includes(state) ? state : 'background');

export const appState = {
  current: () => describe(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(describe(state)));
    return () => subscription.remove();
  },
};
