import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, SPACE } from '../../theme/index.js';
import { ErrorBanner } from './ErrorBanner.js';

/** Shows a result of `useStored`: a spinner, its error with Retry, or `children(data)`. */
export function Loaded({ result, children }) {
  const { t } = useTranslation();
  if (result.isLoading) {
    return (
      <ActivityIndicator
        size="large"
        color={COLORS.primary}
        accessible
        accessibilityLabel={t('common.loading')}
        style={styles.spaced}
      />
    );
  }
  if (result.error) {
    return (
      <View style={styles.spaced}>
        <ErrorBanner error={result.error} onRetry={result.retry} />
      </View>
    );
  }
  return children(result.data);
}

const styles = StyleSheet.create({
  spaced: { padding: SPACE.xl },
});
