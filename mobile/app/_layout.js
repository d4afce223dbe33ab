import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useSelector } from 'react-redux';
import { SheetHost } from '../src/components/common/SheetHost.js';
import { useLaunch } from '../src/hooks/useLaunch.js';

export const unstable_settings = { anchor: '(drawer)' };

export default function RootLayout() {
  const isReady = useLaunch();
  const isSignedIn = useSelector((state) => state.account.status === 'signedIn');
  const hasSynced = useSelector((state) => state.sync.lastSyncedAt !== null);
  if (!isReady) return null;

  return (
    <SheetHost>
      <StatusBar style="dark" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn ? hasSynced : false}>
          <Stack.Screen name="(drawer)" />
          {/* A swipe from the edge pans a zoomed page, and must not close the viewer. */}
          <Stack.Screen name="viewer" options={{ gestureEnabled: false }} />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn ? !hasSynced : false}>
          <Stack.Screen name="first-sync" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </SheetHost>
  );
}
