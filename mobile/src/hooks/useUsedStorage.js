import { useSelector } from 'react-redux';
import { useServices } from './useRuntime.js';
import { useTabletAnswer } from './useTabletAnswer.js';

/** The bytes that the app takes on the tablet, or null until they are counted. */
export function useUsedStorage() {
  const { storage } = useServices();
  const contentVersion = useSelector((state) => state.content.version);
  return useTabletAnswer(storage.usedBytes, contentVersion);
}
