import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../common/Badge.js';
import { NonPublicBadge } from '../common/NonPublicBadge.js';
import { Wrap } from '../common/Wrap.js';

export function PaperWarnings({ paper }) {
  const { t } = useTranslation();
  if (paper.isPublic && !paper.isOutdated) return null;
  return (
    <Wrap style={styles.warnings}>
      {paper.isPublic ? null : <NonPublicBadge />}
      {paper.isOutdated ? (
        <Badge label={t('council.marks.outdated')} icon="time" accent="amber" />
      ) : null}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  warnings: { marginLeft: 'auto', justifyContent: 'flex-end', pointerEvents: 'none' },
});
