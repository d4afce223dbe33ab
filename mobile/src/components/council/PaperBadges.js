import { useTranslation } from 'react-i18next';
import { SECTIONS } from '../../config/sections.js';
import { Badge } from '../common/Badge.js';

const MARKS = {
  new: { applies: (paper) => paper.novelty === 'new', icon: 'sparkles', accent: 'violet' },
  replaced: {
    applies: (paper) => paper.novelty === 'replaced',
    icon: 'swap-horizontal',
    accent: 'violet',
  },
  outdated: { applies: (paper) => paper.isOutdated, icon: 'time', accent: 'amber' },
  missing: {
    applies: (paper) => !paper.isReady && !paper.isOutdated,
    icon: 'cloud-offline',
    accent: 'amber',
  },
  failed: {
    applies: (paper) => paper.downloadState === 'failed',
    icon: 'alert-circle',
    accent: 'red',
  },
};

/** What a member should know about these papers before opening them. */
export function PaperBadges({ papers }) {
  const { t } = useTranslation();
  const noteCount = papers.reduce((count, paper) => count + paper.noteCount, 0);
  return (
    <>
      {noteCount > 0 ? (
        <Badge {...SECTIONS.notes} label={t('council.noteCount', { count: noteCount })} />
      ) : null}
      {Object.entries(MARKS)
        .filter(([, mark]) => papers.some(mark.applies))
        .map(([name, { icon, accent }]) => (
          <Badge key={name} label={t(`council.marks.${name}`)} icon={icon} accent={accent} />
        ))}
    </>
  );
}
