import { Loaded } from '../../../src/components/common/Loaded.js';
import { HomeActions } from '../../../src/components/home/HomeActions.js';
import { HomeGrid } from '../../../src/components/home/HomeGrid.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { readHome } from '../../../src/db/home.js';
import { useMeetingWindow } from '../../../src/hooks/useMeetingWindow.js';
import { useStored } from '../../../src/hooks/useStored.js';

export default function HomeRoute() {
  const meetingWindow = useMeetingWindow();
  const result = useStored(readHome, meetingWindow);
  return (
    <Screen section="home" actions={<HomeActions />}>
      <Loaded result={result}>
        {(home) => <HomeGrid home={home} today={meetingWindow.today} />}
      </Loaded>
    </Screen>
  );
}
