import { Loaded } from '../../../src/components/common/Loaded.js';
import { NewDocumentList } from '../../../src/components/council/NewDocumentList.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { listNewDocuments } from '../../../src/db/newDocuments.js';
import { useMeetingWindow } from '../../../src/hooks/useMeetingWindow.js';
import { useStored } from '../../../src/hooks/useStored.js';

export default function NewDocumentsRoute() {
  const result = useStored(listNewDocuments, useMeetingWindow());
  return (
    <Screen section="newDocuments">
      <Loaded result={result}>{(unseen) => <NewDocumentList {...unseen} />}</Loaded>
    </Screen>
  );
}
