import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../src/components/common/Loaded.js';
import { Gone } from '../../../src/components/council/Gone.js';
import { ItemDetails } from '../../../src/components/council/ItemDetails.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { readItem } from '../../../src/db/agenda.js';
import { useRouteParams } from '../../../src/hooks/useRouteParams.js';
import { useStored } from '../../../src/hooks/useStored.js';

export default function ItemRoute() {
  const { t } = useTranslation();
  const result = useStored(readItem, useRouteParams().itemId);
  const number = result.data?.number;
  return (
    <Screen
      section="meetings"
      title={number ? t('council.itemNumber', { number }) : t('council.item')}
    >
      <Loaded result={result}>{(item) => (item ? <ItemDetails item={item} /> : <Gone />)}</Loaded>
    </Screen>
  );
}
