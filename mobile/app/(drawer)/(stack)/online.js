import { Loaded } from '../../../src/components/common/Loaded.js';
import { LinkList } from '../../../src/components/online/LinkList.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { listLinks } from '../../../src/db/links.js';
import { useStored } from '../../../src/hooks/useStored.js';

export default function OnlineRoute() {
  const result = useStored(listLinks);
  return (
    <Screen section="online">
      <Loaded result={result}>{(links) => <LinkList links={links} />}</Loaded>
    </Screen>
  );
}
