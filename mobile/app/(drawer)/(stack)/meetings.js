import { MeetingList } from '../../../src/components/council/MeetingList.js';
import { Screen } from '../../../src/components/shell/Screen.js';

export default function MeetingsRoute() {
  return (
    <Screen section="meetings">
      <MeetingList />
    </Screen>
  );
}
