import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useSelector } from 'react-redux';
import { CrashScreen } from '../src/components/account/CrashScreen.js';
import { SheetHost } from '../src/components/common/SheetHost.js';
import { LockGate } from '../src/components/lock/LockGate.js';
import { useLaunch } from '../src/hooks/useLaunch.js';

export const unstable_settings = { anchor: '(drawer)', screenErrorBoundary: CrashScreen };
export const ErrorBoundary = CrashScreen;

export default function RootLayout() {
  const isReady = useLaunch();
  const isSignedIn = useSelector((state) => state.account.status === 'signedIn');
  const hasSynced = useSelector((state) => state.sync.lastSyncedAt !== null);
  if (!isReady) return null;

  return (
    <LockGate>
      <SheetHost>
        <StatusBar style="dark" />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isSignedIn ? hasSynced : false}>
            <Stack.Screen name="(drawer)" />
            {/* A swipe from the edge pans a zoomed page, and must not close the viewer. */}
            <Stack.Screen name="viewer" options={{ gestureEnabled: false }} />
            <Stack.Screen name="+not-found" />
          </Stack.Protected>
          <Stack.Protected guard={isSignedIn ? !hasSynced : false}>
            <Stack.Screen name="first-sync" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            {/* A refusal ends the lock, and a transition would show the papers on their way out. */}
            <Stack.Screen name="sign-in" options={{ animation: 'none' }} />
          </Stack.Protected>
        </Stack>
      </SheetHost>
    </LockGate>
  );
}
