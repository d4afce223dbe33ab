import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../config/routes.js';
import { Banner } from '../common/Banner.js';

/** Says how many `meetings` or `documents` the meeting filter hides, if any. */
export function FilterNotice({ what, count }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Banner
      message={t(`council.filterHides.${what}`, { count })}
      action={{
        label: t('council.changeFilter'),
        onPress: () => router.navigate(ROUTES.meetingFilter()),
      }}
    />
  );
}
