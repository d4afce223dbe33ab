import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_TEXT_SCALE, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';
import { Bar, BarButtons, BarDivider, BarRow } from './Bar.js';
import { headingOf } from './headingOf.js';
import { PaperWarnings } from './PaperWarnings.js';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_TEXT_SCALE };

/** Says which paper is being read. Its height is the same for each, or the pages would jump. */
export function TopBar({ paper, tools, onBack }) {
  const { t } = useTranslation();
  const heading = headingOf(t, paper);
  return (
    <Bar edge="top">
      <BarRow>
        <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
        <View style={styles.titles}>
          {heading ? (
            <AppText variant="detail" {...ONE_LINE}>
              {heading}
            </AppText>
          ) : null}
          <AppText variant="heading" role="heading" {...ONE_LINE}>
            {paper.title}
          </AppText>
        </View>
        {tools.hasRoomForWarnings ? <PaperWarnings paper={paper} /> : null}
        {tools.isCompact ? null : (
          <>
            <BarButtons tools={tools.marking} hasCaption={tools.hasCaptions} />
            <BarDivider />
          </>
        )}
        <BarButtons tools={[tools.search, tools.notes]} hasCaption={tools.hasCaptions} />
      </BarRow>
    </Bar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, marginHorizontal: SPACE.xs },
});
