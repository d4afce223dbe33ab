import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePaperFate } from '../../hooks/viewer/usePaperFate.js';
import { COLORS, MAX_BAR_TEXT_SCALE, RADIUS, SIZES, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { IconButton } from '../common/IconButton.js';
import { Wrap } from '../common/Wrap.js';
import { ColorChoice } from '../notes/ColorChoice.js';
import { PaperWarnings } from './PaperWarnings.js';

function ToolHint({ noteTaking: { tool, setTool, color, setColor } }) {
  const { t } = useTranslation();
  const isHighlighter = tool === 'highlight';
  return (
    <Wrap style={styles.palette}>
      <AppText
        variant="detail"
        role="alert"
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={styles.hint}
      >
        {t(`notes.hints.${tool}`)}
      </AppText>
      {isHighlighter ? <ColorChoice color={color} onChoose={setColor} /> : null}
      <Button
        kind="secondary"
        label={t(isHighlighter ? 'common.done' : 'common.cancel')}
        onPress={() => setTool(null)}
      />
    </Wrap>
  );
}

function RotationOffer({ rotation }) {
  const { t } = useTranslation();
  return (
    <Wrap style={[styles.palette, styles.offer]}>
      <Button
        kind="secondary"
        style={styles.offerButton}
        label={t('viewer.rotateAll')}
        onPress={rotation.rotateDocument}
      />
      <IconButton icon="close" label={t('common.close')} onPress={rotation.decline} />
    </Wrap>
  );
}

/** What floats over the pages. It takes no room from them, so they stay where they are. */
export function Messages({ reader, noteTaking, rotation, isTargetGone, showsWarnings, isCovered }) {
  const { t } = useTranslation();
  const { change, dismiss } = usePaperFate(reader.paper, reader.scene.papers, isTargetGone);
  const closeWith = (onPress) => ({ label: t('common.close'), onPress });

  return (
    <View style={[styles.overPages, isCovered && styles.covered]}>
      <View style={[styles.group, styles.top]}>
        {change ? (
          <Banner
            tone="warning"
            message={t(`viewer.fates.${change.fate}`, { title: change.title })}
            action={closeWith(dismiss)}
          />
        ) : null}
        {reader.error ? (
          <>
            <ErrorBanner error={reader.error} />
            <Button kind="secondary" {...closeWith(() => reader.showError(null))} />
          </>
        ) : null}
      </View>
      <View style={[styles.group, styles.bottom]}>
        {showsWarnings ? <PaperWarnings paper={reader.paper} /> : null}
        {rotation.isOffered ? <RotationOffer rotation={rotation} /> : null}
        {noteTaking.tool ? <ToolHint noteTaking={noteTaking} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overPages: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  covered: { display: 'none' },
  group: { padding: SPACE.m, gap: SPACE.s, pointerEvents: 'box-none' },
  top: { width: '100%', maxWidth: SIZES.readableWidth, alignSelf: 'center' },
  bottom: { alignItems: 'center' },
  palette: {
    maxWidth: '100%',
    justifyContent: 'center',
    padding: SPACE.s,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.fieldBorder,
    backgroundColor: COLORS.surface,
  },
  offer: { flexWrap: 'nowrap' },
  offerButton: { flexShrink: 1 },
  hint: { paddingHorizontal: SPACE.s, textAlign: 'center' },
});
