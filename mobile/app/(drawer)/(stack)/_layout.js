import { Stack } from 'expo-router';
import { SyncStrip } from '../../../src/components/status/SyncStrip.js';

export const unstable_settings = { anchor: 'index' };

export default function StackLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <SyncStrip />
    </>
  );
}
