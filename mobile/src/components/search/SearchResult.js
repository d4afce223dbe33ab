import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../hooks/useFormats.js';
import { joinDetails } from '../../i18n/formats.js';
import { snippetOf } from '../../services/search/matches.js';
import { COLORS, FONTS } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { NonPublicBadge } from '../common/NonPublicBadge.js';
import { Row } from '../common/Row.js';
import { TextIcon } from '../common/TextIcon.js';
import { itemLabelOf } from '../viewer/headingOf.js';

function Snippet({ result, terms }) {
  const parts = useMemo(() => snippetOf(result, terms), [result, terms]);
  return parts.map((part, index) => (
    <AppText key={index} style={part.isMatch ? styles.match : null}>
      {part.text}
    </AppText>
  ));
}

function iconOf(result) {
  if (result.noteId) return 'create-outline';
  return result.itemId ? 'list-outline' : 'document-text-outline';
}

export function SearchResult({ result, terms, onOpen }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const where = joinDetails(
    result.authorName,
    itemLabelOf(t, result),
    result.page && result.documentTitle,
    result.page && t('search.page', { page: result.page }),
    result.meetingTitle,
    result.start && formats.date(result.start),
  );

  return (
    <Card>
      <Row
        leading={<TextIcon name={iconOf(result)} />}
        title={<Snippet result={result} terms={terms} />}
        detail={where}
        trailing={null}
        onPress={() => onOpen(result)}
      >
        {result.isPublic === 0 ? <NonPublicBadge /> : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: FONTS.bold, backgroundColor: COLORS.match },
});
