import { ExpoRoot } from 'expo-router';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { RuntimeContext } from '../../hooks/useRuntime.js';

/** The root component. Props other than `runtime` go to the router. */
export function App({ runtime, ...routerProps }) {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <GestureHandlerRootView>
            <ExpoRoot {...routerProps} />
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </RuntimeContext>
  );
}
