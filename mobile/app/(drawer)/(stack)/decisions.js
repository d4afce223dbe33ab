import { useTranslation } from 'react-i18next';
import { ColumnList } from '../../../src/components/common/Column.js';
import { EmptyState } from '../../../src/components/common/EmptyState.js';
import { Loaded } from '../../../src/components/common/Loaded.js';
import { DecisionCard } from '../../../src/components/council/DecisionCard.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { SECTIONS } from '../../../src/config/sections.js';
import { listDecisions } from '../../../src/db/decisions.js';
import { useMeetingWindow } from '../../../src/hooks/useMeetingWindow.js';
import { useStored } from '../../../src/hooks/useStored.js';

export default function DecisionsRoute() {
  const { t } = useTranslation();
  const { today } = useMeetingWindow();
  const result = useStored(listDecisions);
  const empty = (
    <EmptyState
      {...SECTIONS.decisions}
      message={t('council.decisions.none')}
      hint={t('council.decisions.hint')}
    />
  );
  return (
    <Screen section="decisions">
      <Loaded result={result}>
        {(decisions) => (
          <ColumnList
            data={decisions}
            renderItem={({ item }) => <DecisionCard decision={item} today={today} />}
            ListEmptyComponent={empty}
          />
        )}
      </Loaded>
    </Screen>
  );
}
