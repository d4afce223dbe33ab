import { Loaded } from '../../../src/components/common/Loaded.js';
import { DecisionList } from '../../../src/components/council/DecisionList.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { listDecisions } from '../../../src/db/decisions.js';
import { useStored } from '../../../src/hooks/useStored.js';

export default function DecisionsRoute() {
  const result = useStored(listDecisions);
  return (
    <Screen section="decisions">
      <Loaded result={result}>{(decisions) => <DecisionList decisions={decisions} />}</Loaded>
    </Screen>
  );
}
