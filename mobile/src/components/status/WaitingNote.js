import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../config/routes.js';
import { joinDetails } from '../../i18n/formats.js';
import { ACCENTS } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { Row } from '../common/Row.js';

export function WaitingNote({ note }) {
  const { t } = useTranslation();
  const text = note.deleted ? t('status.waiting.deletedNote') : note.text || note.quote;
  return (
    <Card>
      <Row
        title={joinDetails(note.documentTitle, t('search.page', { page: note.page }))}
        onPress={() => router.navigate(ROUTES.notes())}
      >
        {text ? <AppText numberOfLines={3}>{text}</AppText> : null}
        {note.syncState === 'refused' ? (
          <AppText variant="detail" color={ACCENTS.red.ink}>
            {t('status.waiting.refusedNote', {
              reason: t([`errors.${note.refusal}`, 'errors.invalid_request']),
            })}
          </AppText>
        ) : null}
      </Row>
    </Card>
  );
}
