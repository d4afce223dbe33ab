import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useAdapters, useServices } from './useRuntime.js';

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** Opens the store and loads the fonts behind the splash screen. True once both have ended. */
export function useLaunch() {
  const { session, reportProblem } = useServices();
  const { appState, screen } = useAdapters();
  const isLaunching = useSelector((state) => state.account.status === 'launching');
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = !isLaunching && (hasFonts || fontError !== null);

  useEffect(() => {
    screen.hideInAppSwitcher().catch(reportProblem);
  }, [screen, reportProblem]);

  useEffect(() => {
    session.launch();
    // A launch in the background can find the keychain shut, so each return tries again.
    return appState.subscribe(session.launch);
  }, [session, appState]);

  useEffect(() => {
    if (fontError) reportProblem(fontError);
  }, [fontError, reportProblem]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
