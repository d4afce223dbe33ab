import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { topOfPage } from '../../services/viewer/place.js';
import { ACCENTS, COLORS, RADIUS, SIZES, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { MAX_BAR_TEXT_SCALE } from './Bar.js';
import { GoToPageSheet } from './GoToPageSheet.js';

/** "Page 3 of 12", counted within the document. A tap asks for a page to go to. */
export function PageNumber({ reader: { paper, page, scene, controls, isReading } }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const pageCount = paper.pageSizes?.length;
  const label = pageCount ? t('viewer.pageOf', { page, pageCount }) : t('viewer.noPages');

  const [announcement, setAnnouncement] = useState(null);
  const whereabouts = `${label}, ${paper.title}`;
  if (isReading && scene.pace === 'rest' && announcement !== whereabouts)
    setAnnouncement(whereabouts);
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={t('viewer.goTo.title')}
        disabled={!pageCount}
        onPress={() => setIsAsking(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <AppText
          variant="strong"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          style={styles.label}
        >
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
    height: SIZES.touch,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: ACCENTS.slate.wash,
  },
  // Two lines of the largest text must fit the button.
  label: { textAlign: 'center', fontSize: 16, lineHeight: 17, flexShrink: 0 },
  pressed: { backgroundColor: COLORS.pressed },
});
