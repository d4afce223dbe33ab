import { ErrorBanner } from '../common/ErrorBanner.js';
import { SwitchRow } from '../common/SwitchRow.js';

/** A switch for a `setting` from useSetting. */
export function SettingSwitch({ setting, children, ...row }) {
  return (
    <SwitchRow value={setting.value} onChange={setting.change} {...row}>
      <ErrorBanner error={setting.error} />
      {children}
    </SwitchRow>
  );
}
