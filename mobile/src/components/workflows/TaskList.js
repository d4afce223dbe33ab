import { useTranslation } from 'react-i18next';
import { SECTIONS } from '../../config/sections.js';
import { awaitsAnswer } from '../../config/taskState.js';
import { useNow } from '../../hooks/useNow.js';
import { ColumnSections } from '../common/Column.js';
import { EmptyState } from '../common/EmptyState.js';
import { TaskCard } from './TaskCard.js';

export function TaskList({ tasks }) {
  const { t } = useTranslation();
  const now = useNow();
  const open = tasks.filter((task) => awaitsAnswer(task, now));
  const others = tasks.filter((task) => !awaitsAnswer(task, now)).reverse();
  const sections = [
    { key: 'open', title: t('workflows.toAnswer'), data: open },
    { key: 'others', title: t('workflows.others'), data: others },
  ];

  return (
    <ColumnSections
      sections={sections.filter((section) => section.data.length > 0)}
      renderItem={({ item }) => <TaskCard task={item} now={now} />}
      ListHeaderComponent={
        open.length === 0 ? (
          <EmptyState
            {...SECTIONS.workflows}
            message={t('workflows.none')}
            hint={t('workflows.noneHint')}
          />
        ) : null
      }
    />
  );
}
