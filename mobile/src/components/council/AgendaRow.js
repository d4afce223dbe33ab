import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROUTES } from '../../config/routes.js';
import { ACCENTS, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Badge } from '../common/Badge.js';
import { Card } from '../common/Card.js';
import { NonPublicBadge } from '../common/NonPublicBadge.js';
import { Row } from '../common/Row.js';
import { RowWithButton } from '../common/RowWithButton.js';
import { Wrap } from '../common/Wrap.js';
import { ItemPublicity } from './ItemPublicity.js';
import { PaperBadges } from './PaperBadges.js';

// Councils divide an agenda with entries that have a title and nothing else.
const isSubheading = (item) =>
  !item.number && !item.draftId && !item.isDecided && item.papers.length === 0;

function Subheading({ item }) {
  return (
    <Wrap style={styles.subheading}>
      <AppText variant="heading" role="heading">
        {item.title}
      </AppText>
      {item.isPublic ? null : <NonPublicBadge />}
    </Wrap>
  );
}

export function AgendaRow({ item, meetingId }) {
  const { t } = useTranslation();
  if (isSubheading(item)) return <Subheading item={item} />;

  const draft = item.papers.find((paper) => paper.kind === 'draft');
  const draftButton = draft && {
    label: t('council.openDraft'),
    spokenLabel: t('council.openDraftOf', { title: item.title }),
    icon: 'document-text-outline',
    onPress: () =>
      router.navigate(ROUTES.viewer({ meetingId, itemId: item.id, documentId: draft.id })),
  };

  return (
    <Card>
      <RowWithButton button={draftButton}>
        <Row
          leading={
            <AppText variant="heading" color={ACCENTS.blue.ink} style={styles.number}>
              {item.number}
            </AppText>
          }
          title={item.title}
          onPress={() => router.navigate(ROUTES.item({ itemId: item.id }))}
        >
          <Wrap>
            {item.reference ? <AppText variant="detail">{item.reference}</AppText> : null}
            <ItemPublicity item={item} />
            {item.papers.length > 0 ? (
              <Badge icon="attach" label={t('council.paperCount', { count: item.papers.length })} />
            ) : null}
            <PaperBadges papers={item.papers} />
          </Wrap>
        </Row>
      </RowWithButton>
    </Card>
  );
}

const styles = StyleSheet.create({
  subheading: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
  number: { minWidth: 36, maxWidth: '30%', flexShrink: 0, alignSelf: 'flex-start' },
});
