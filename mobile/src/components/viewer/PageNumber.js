import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useLayout } from '../../hooks/useLayout.js';
import { topOfPage } from '../../services/viewer/place.js';
import { ACCENTS, COLORS, RADIUS, SIZES, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { GoToPageSheet } from './GoToPageSheet.js';

const LINE_HEIGHT = 18;

/** "Page 3 of 12", counted within the document. A tap asks for a page to go to. */
export function PageNumber({ reader: { paper, page, scene, controls, isReading } }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const pageCount = paper.pageSizes?.length;
  const label = pageCount ? t('viewer.pageOf', { page, pageCount }) : t('viewer.noPages');
  // There is always room for two lines: a bar that grew with the number would move the pages.
  const height = Math.max(SIZES.touch, 2 * LINE_HEIGHT * useLayout().textScale);
  useAnnouncement(`${label}, ${paper.title}`, isReading && scene.pace === 'rest');

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={t('viewer.goTo.title')}
        disabled={!pageCount}
        onPress={() => setIsAsking(true)}
        style={({ pressed }) => [styles.button, { height }, pressed && styles.pressed]}
      >
        <AppText variant="strong" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
      </Pressable>
      {isAsking && pageCount ? (
        <GoToPageSheet
          pageCount={pageCount}
          onChoose={(chosen) => controls.goTo(topOfPage(paper, chosen))}
          onClose={() => setIsAsking(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: ACCENTS.slate.wash,
  },
  label: { textAlign: 'center', fontSize: 16, lineHeight: LINE_HEIGHT },
  pressed: { backgroundColor: COLORS.pressed },
});
