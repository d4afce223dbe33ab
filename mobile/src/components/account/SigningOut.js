import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { COLORS } from '../../theme/index.js';
import { EntryPage } from './EntryPage.js';

export function SigningOut() {
  const { t } = useTranslation();
  return (
    <EntryPage title={t('account.signingOut.title')} subtitle={t('account.signingOut.subtitle')}>
      <ActivityIndicator
        size="large"
        color={COLORS.primary}
        accessible
        accessibilityLabel={t('common.loading')}
      />
    </EntryPage>
  );
}
