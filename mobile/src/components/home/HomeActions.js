import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../config/routes.js';
import { useServices } from '../../hooks/useRuntime.js';
import { COLORS, SIZES } from '../../theme/index.js';
import { IconButton } from '../common/IconButton.js';

export function HomeActions() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const isSyncing = useSelector((state) => state.sync.isRunning);
  return (
    <>
      <IconButton
        icon="search"
        label={t('common.sections.search')}
        onPress={() => router.navigate(ROUTES.search())}
      />
      {isSyncing ? (
        <ActivityIndicator
          color={COLORS.primary}
          accessible
          accessibilityLabel={t('status.syncing')}
          style={styles.spinner}
        />
      ) : (
        <IconButton icon="sync" label={t('status.syncNow')} onPress={sync.run} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: SIZES.touch },
});
