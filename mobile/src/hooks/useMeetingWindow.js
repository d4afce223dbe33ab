import { useSelector } from 'react-redux';
import { meetingWindow } from '../config/meetingWindow.js';
import { useNow } from './useNow.js';

export function useMeetingWindow() {
  const settings = useSelector((state) => state.settings);
  const lastSyncedAt = useSelector((state) => state.sync.lastSyncedAt);
  return meetingWindow(settings, { now: useNow(), lastSyncedAt });
}
