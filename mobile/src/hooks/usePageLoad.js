import { useEffect, useState } from 'react';
import { SECOND } from '../config/time.js';
import { AppError } from '../services/AppError.js';
import { useAdapters, useServices } from './useRuntime.js';

const LOAD_TIMEOUT = 30 * SECOND;

const errorFor = (status) => new AppError(status === 404 ? 'not_found' : 'unreachable', { status });

/**
 * Takes a web view through one load with the member's session, which is renewed if it has expired.
 * `view` holds the web view's props while there should be one.
 */
export function usePageLoad() {
  const { clock } = useAdapters();
  const { api } = useServices();
  const [view, setView] = useState(null);
  const [loadedView, setLoadedView] = useState(null);
  const [error, setError] = useState(null);
  const isLoaded = view !== null && view === loadedView;

  useEffect(() => {
    // This never resolves, because Android reports a failed load as finished first.
    const showUntilItFails = ({ headers }) =>
      new Promise((_resolve, reject) => {
        const next = {
          headers,
          onLoad: () => setLoadedView(next),
          onError({ status }) {
            setView(null);
            reject(errorFor(status));
          },
        };
        setView(next);
      });
    api.withSession(showUntilItFails).catch(setError);
  }, [api]);

  useEffect(() => {
    if (!view || isLoaded) return undefined;
    return clock.after(LOAD_TIMEOUT, () => view.onError({ status: null }));
  }, [clock, view, isLoaded]);

  return { view, isLoaded, error };
}
