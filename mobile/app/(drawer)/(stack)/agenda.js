import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../src/components/common/Loaded.js';
import { Agenda } from '../../../src/components/council/Agenda.js';
import { Gone } from '../../../src/components/council/Gone.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { readAgenda } from '../../../src/db/agenda.js';
import { useRouteParams } from '../../../src/hooks/useRouteParams.js';
import { useStored } from '../../../src/hooks/useStored.js';

export default function AgendaRoute() {
  const { t } = useTranslation();
  const result = useStored(readAgenda, useRouteParams().meetingId);
  return (
    <Screen section="meetings" title={t('council.kinds.agenda')}>
      <Loaded result={result}>
        {(meeting) => (meeting ? <Agenda meeting={meeting} /> : <Gone />)}
      </Loaded>
    </Screen>
  );
}
