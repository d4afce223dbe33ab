import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState.js';

/** In place of a record that left the tablet while its screen was open. */
export function Gone() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="archive"
      accent="slate"
      message={t('council.gone.message')}
      hint={t('council.gone.hint')}
      action={{ label: t('council.gone.action'), onPress: router.back }}
    />
  );
}
