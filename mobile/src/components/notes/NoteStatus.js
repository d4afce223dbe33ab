import { useTranslation } from 'react-i18next';
import { ACCENTS } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Badge } from '../common/Badge.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { Wrap } from '../common/Wrap.js';

const MARK_ICONS = {
  conflict: 'copy',
  isOnEarlierVersion: 'time',
  isOnNewerVersion: 'time',
  isPaperGone: 'document',
};

/** Whatever is unusual about a note. */
export function NoteStatus({ note }) {
  const { t } = useTranslation();
  const marks = Object.keys(MARK_ICONS).filter((name) => note[name]);
  return (
    <>
      {marks.length > 0 || !note.isOwn ? (
        <Wrap>
          {note.isOwn ? null : (
            <Badge
              label={t('notes.sharedBy', { name: note.authorName })}
              icon="people"
              accent="green"
            />
          )}
          {marks.map((name) => (
            <Badge
              key={name}
              label={t(`notes.marks.${name}`)}
              icon={MARK_ICONS[name]}
              accent="amber"
            />
          ))}
        </Wrap>
      ) : null}
      {note.conflict && note.isOwn ? (
        <AppText variant="detail">{t('notes.conflictHint')}</AppText>
      ) : null}
      {note.syncState === 'refused' ? (
        <>
          <AppText variant="strong" color={ACCENTS.red.ink}>
            {t('notes.refused')}
          </AppText>
          <ErrorBanner error={{ code: note.refusal, message: note.refusal }} />
        </>
      ) : null}
    </>
  );
}
