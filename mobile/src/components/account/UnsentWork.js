import { useTranslation } from 'react-i18next';
import { useUnsentWork } from '../../hooks/useUnsentWork.js';
import { Banner } from '../common/Banner.js';

/** Names the work that exists only on this tablet, before its data is removed. */
export function UnsentWork() {
  const { t } = useTranslation();
  const { notes, answers, hasAny } = useUnsentWork();
  if (!hasAny) return <Banner tone="success" message={t('account.unsent.none')} />;

  const lines = Object.entries({ notes, answers })
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`account.unsent.${kind}`, { count }));
  return <Banner tone="error" title={t('account.unsent.title')} message={lines.join('\n')} />;
}
