import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../src/components/common/Loaded.js';
import { Gone } from '../../../src/components/council/Gone.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { TaskDetails } from '../../../src/components/workflows/TaskDetails.js';
import { readTask } from '../../../src/db/taskLists.js';
import { useRouteParams } from '../../../src/hooks/useRouteParams.js';
import { useStored } from '../../../src/hooks/useStored.js';

export default function TaskRoute() {
  const { t } = useTranslation();
  const result = useStored(readTask, useRouteParams().taskId);
  return (
    <Screen
      section="workflows"
      title={t(result.data ? `workflows.types.${result.data.type}` : 'workflows.task')}
    >
      <Loaded result={result}>{(task) => (task ? <TaskDetails task={task} /> : <Gone />)}</Loaded>
    </Screen>
  );
}
