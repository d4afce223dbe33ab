import { useTranslation } from 'react-i18next';
import { SECTIONS } from '../../config/sections.js';
import { EmptyState } from '../common/EmptyState.js';

export function NoMeetings() {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...SECTIONS.meetings}
      message={t('council.noMeetings.message')}
      hint={t('council.noMeetings.hint')}
    />
  );
}
