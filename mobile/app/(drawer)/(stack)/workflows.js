import { Loaded } from '../../../src/components/common/Loaded.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { TaskList } from '../../../src/components/workflows/TaskList.js';
import { listTasks } from '../../../src/db/taskLists.js';
import { useStored } from '../../../src/hooks/useStored.js';

export default function WorkflowsRoute() {
  const result = useStored(listTasks);
  return (
    <Screen section="workflows">
      <Loaded result={result}>{(tasks) => <TaskList tasks={tasks} />}</Loaded>
    </Screen>
  );
}
