import { Column } from '../../../src/components/common/Column.js';
import { AccountSettings } from '../../../src/components/settings/AccountSettings.js';
import { ConnectionSettings } from '../../../src/components/settings/ConnectionSettings.js';
import { MeetingSettings } from '../../../src/components/settings/MeetingSettings.js';
import { SecuritySettings } from '../../../src/components/settings/SecuritySettings.js';
import { Screen } from '../../../src/components/shell/Screen.js';

export default function SettingsRoute() {
  return (
    <Screen section="settings">
      <Column>
        <MeetingSettings />
        <ConnectionSettings />
        <SecuritySettings />
        <AccountSettings />
      </Column>
    </Screen>
  );
}
