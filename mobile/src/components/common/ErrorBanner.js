import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { selectIsLocked } from '../../store/selectors.js';
import { Banner } from './Banner.js';

/** Says what went wrong and what to do. Shows nothing without an error. */
export function ErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();
  const message = error
    ? t([`errors.${error.code}`, 'errors.unexpected'], { detail: error.message })
    : null;
  // On a tablet, no role makes a screen reader speak. Beneath the lock it must not.
  useAnnouncement(message, !useSelector(selectIsLocked));
  if (!error) return null;
  return (
    <Banner
      tone="error"
      message={message}
      action={onRetry ? { label: t('common.retry'), onPress: onRetry } : null}
    />
  );
}
