import { useTranslation } from 'react-i18next';
import { Banner } from './Banner.js';

/** Says what went wrong and what to do. Shows nothing without an error. */
export function ErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      tone="error"
      message={t([`errors.${error.code}`, 'errors.unexpected'], { detail: error.message })}
      action={onRetry ? { label: t('common.retry'), onPress: onRetry } : null}
    />
  );
}
