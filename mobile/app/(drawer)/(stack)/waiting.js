import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../src/components/common/Loaded.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { WaitingList } from '../../../src/components/status/WaitingList.js';
import { listWaiting } from '../../../src/db/waiting.js';
import { useStored } from '../../../src/hooks/useStored.js';

export default function WaitingRoute() {
  const { t } = useTranslation();
  const result = useStored(listWaiting);
  return (
    <Screen section="home" title={t('status.waiting.title')}>
      <Loaded result={result}>{(waiting) => <WaitingList waiting={waiting} />}</Loaded>
    </Screen>
  );
}
