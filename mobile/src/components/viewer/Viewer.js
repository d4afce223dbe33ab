import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { readPapers } from '../../db/reading.js';
import { useStored } from '../../hooks/useStored.js';
import { useOpening } from '../../hooks/viewer/useOpening.js';
import { COLORS, SPACE } from '../../theme/index.js';
import { IconButton } from '../common/IconButton.js';
import { Loaded } from '../common/Loaded.js';
import { Gone } from '../council/Gone.js';
import { Reader } from './Reader.js';

function Opening({ stored, scope, target }) {
  const opening = useOpening(stored, target);
  return opening ? (
    <Reader stored={stored} scope={scope} target={target} opening={opening} />
  ) : null;
}

/** The papers of `scope` (see db/reading.js) in one column, opened at `target` (see targets.js). */
export function Viewer({ scope, target }) {
  const { t } = useTranslation();
  const result = useStored(readPapers, scope);
  if (result.data?.length) return <Opening stored={result.data} scope={scope} target={target} />;

  return (
    <SafeAreaView style={styles.empty}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={router.back} />
      <Loaded result={result}>{() => <Gone />}</Loaded>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, padding: SPACE.s, backgroundColor: COLORS.page },
});
