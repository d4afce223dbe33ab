import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from './useRuntime.js';

/**
 * Reads `query(sql, ...args)` from the tablet's database, and again when the content changes or
 * the screen regains focus. The old result stays until the new one is there. `args` must be JSON.
 */
export function useStored(query, ...args) {
  const { db } = useServices();
  const isFocused = useIsFocused();
  const version = useSelector((state) => (isFocused ? state.content.version : null));
  const [result, setResult] = useState({ data: undefined, error: null, isLoading: true });
  const [attempt, setAttempt] = useState(0);
  const argsJson = JSON.stringify(args);

  useEffect(() => {
    if (!isFocused) return undefined;
    let isLatest = true;
    const show = (data, error) => {
      if (isLatest) setResult({ data, error, isLoading: false });
    };
    db.read(query, ...JSON.parse(argsJson)).then(
      (data) => show(data, null),
      (error) => show(undefined, error),
    );
    return () => {
      isLatest = false;
    };
  }, [db, query, argsJson, isFocused, version, attempt]);

  return { ...result, retry: () => setAttempt(attempt + 1) };
}
