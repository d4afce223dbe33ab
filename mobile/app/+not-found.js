import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EntryPage } from '../src/components/account/EntryPage.js';
import { Button } from '../src/components/common/Button.js';
import { ROUTES } from '../src/config/routes.js';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <EntryPage title={t('account.notFound.title')} subtitle={t('account.notFound.subtitle')}>
      <Button label={t('account.goHome')} onPress={() => router.dismissTo(ROUTES.home())} />
    </EntryPage>
  );
}
