import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useRuntime.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { SwitchRow } from '../common/SwitchRow.js';

export const useHasGroup = () => useSelector((state) => Boolean(state.account.groupId));

export function ShareSwitch({ note, disabled }) {
  const { t } = useTranslation();
  const { notes } = useServices();
  const share = useAction((shared) => notes.setShared(note.id, shared));
  return (
    <>
      <SwitchRow
        title={t('notes.share')}
        value={Boolean(note.shared)}
        onChange={share.run}
        disabled={disabled}
      />
      <ErrorBanner error={share.error} />
    </>
  );
}
