import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { MINUTE } from '../config/time.js';
import { useAdapters, useServices } from './useRuntime.js';

/** The server's time in milliseconds, renewed each minute, after a sync and on return to the app. */
export function useNow() {
  const { clock, appState } = useAdapters();
  const { serverClock } = useServices();
  const lastSyncedAt = useSelector((state) => state.sync.lastSyncedAt);
  const [now, setNow] = useState(serverClock.now);

  useEffect(() => {
    let cancelTimer = clock.after(0, renew);
    function renew() {
      cancelTimer();
      cancelTimer = clock.after(MINUTE, renew);
      setNow(serverClock.now());
    }
    const unsubscribe = appState.subscribe(renew);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, appState, serverClock, lastSyncedAt]);

  return now;
}
