import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../src/components/common/EmptyState.js';
import { Loaded } from '../../../src/components/common/Loaded.js';
import { BodyFilter } from '../../../src/components/settings/BodyFilter.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { listBodies } from '../../../src/db/bodyFilter.js';
import { useStored } from '../../../src/hooks/useStored.js';

export default function MeetingFilterRoute() {
  const { t } = useTranslation();
  const result = useStored(listBodies);
  const empty = (
    <EmptyState
      icon="people"
      accent="slate"
      message={t('settings.filter.empty')}
      hint={t('settings.filter.emptyHint')}
    />
  );

  return (
    <Screen section="settings" title={t('settings.filter.title')}>
      <Loaded result={result}>
        {(bodies) => (bodies.length > 0 ? <BodyFilter bodies={bodies} /> : empty)}
      </Loaded>
    </Screen>
  );
}
