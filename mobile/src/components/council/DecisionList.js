import { groupBy } from '@margenda/shared/groupBy.js';
import { useTranslation } from 'react-i18next';
import { SECTIONS } from '../../config/sections.js';
import { useMeetingWindow } from '../../hooks/useMeetingWindow.js';
import { ColumnSections } from '../common/Column.js';
import { EmptyState } from '../common/EmptyState.js';
import { DecisionCard } from './DecisionCard.js';

export function DecisionList({ decisions }) {
  const { t } = useTranslation();
  const { today } = useMeetingWindow();
  const groups = groupBy(decisions, ({ status }) => (status === 'done' ? 'done' : 'stillOpen'));
  const sections = [...groups].map(([key, data]) => ({
    key,
    title: t(`council.decisions.${key}`),
    data,
  }));

  return (
    <ColumnSections
      sections={sections}
      renderItem={({ item }) => <DecisionCard decision={item} today={today} />}
      ListEmptyComponent={
        <EmptyState
          {...SECTIONS.decisions}
          message={t('council.decisions.none')}
          hint={t('council.decisions.hint')}
        />
      }
    />
  );
}
