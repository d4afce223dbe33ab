import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters, useServices } from './useRuntime.js';

/**
 * What the tablet answers to `ask()`, or null until it has. It is asked again when `cause` changes
 * and on return to the app, since the member may have been in the system's settings.
 */
export function useTabletAnswer(ask, cause) {
  const { appState } = useAdapters();
  const { reportProblem } = useServices();
  const [answer, setAnswer] = useState(null);
  const askTablet = useEffectEvent(ask);

  useEffect(() => {
    const refresh = () => askTablet().then(setAnswer, reportProblem);
    refresh();
    return appState.subscribe((status) => {
      if (status === 'active') refresh();
    });
  }, [appState, reportProblem, cause]);

  return answer;
}
