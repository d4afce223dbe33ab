import { useTranslation } from 'react-i18next';
import { SECTIONS } from '../../config/sections.js';
import { EmptyState } from '../common/EmptyState.js';

export function NoNotes() {
  const { t } = useTranslation();
  return <EmptyState {...SECTIONS.notes} message={t('notes.none')} hint={t('notes.noneHint')} />;
}
