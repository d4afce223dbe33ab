import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DIVIDER_PADDING, dividerShape } from '../../services/viewer/textRows.js';
import { ACCENTS, RADIUS } from '../../theme/index.js';
import { DIVIDER } from '../../theme/viewer.js';
import { AppText } from '../common/AppText.js';
import { headingOf } from './headingOf.js';

/** Names the item and the paper that begin below it, like the tab of a folder. */
export function Divider({ paper, layout }) {
  const { t } = useTranslation();
  const { headingLines, titleLines } = dividerShape(paper, layout);
  return (
    <View style={styles.divider} accessible>
      {headingLines > 0 ? (
        <AppText variant="detail" color={ACCENTS.slate.ink} numberOfLines={headingLines}>
          {headingOf(t, paper)}
        </AppText>
      ) : null}
      <AppText variant="heading" numberOfLines={titleLines}>
        {paper.title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: DIVIDER_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: DIVIDER,
  },
});
