import { useEffect } from 'react';
import { useAdapters, useServices } from '../useRuntime.js';

const TAG = 'viewer';

export function useKeepAwake(isReading) {
  const { screen } = useAdapters();
  const { reportProblem } = useServices();

  useEffect(() => {
    if (!isReading) return undefined;
    screen.keepAwake(TAG).catch(reportProblem);
    return () => {
      screen.allowSleep(TAG).catch(reportProblem);
    };
  }, [isReading, screen, reportProblem]);
}
