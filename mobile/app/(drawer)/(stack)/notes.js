import { Loaded } from '../../../src/components/common/Loaded.js';
import { MyNotes } from '../../../src/components/notes/MyNotes.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { readOwnNotes } from '../../../src/db/noteLists.js';
import { useStored } from '../../../src/hooks/useStored.js';

export default function NotesRoute() {
  const result = useStored(readOwnNotes);
  return (
    <Screen section="notes">
      <Loaded result={result}>{(notes) => <MyNotes notes={notes} />}</Loaded>
    </Screen>
  );
}
