import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../src/components/common/Loaded.js';
import { LinkPage } from '../../../src/components/online/LinkPage.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { readLink } from '../../../src/db/links.js';
import { useRouteParams } from '../../../src/hooks/useRouteParams.js';
import { useStored } from '../../../src/hooks/useStored.js';

export default function OnlinePageRoute() {
  const { t } = useTranslation();
  const { linkId } = useRouteParams();
  const result = useStored(readLink, linkId);
  return (
    <Screen section="online" title={result.data?.label ?? t('common.sections.online')}>
      <Loaded result={result}>{(link) => <LinkPage link={link} />}</Loaded>
    </Screen>
  );
}
