import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ConfirmSheet } from '../common/ConfirmSheet.js';
import { UnsentWork } from './UnsentWork.js';

/** Warns before another member, or another server, takes the place of the stored one. */
export function OtherAccountSheet({ onConfirm, onClose }) {
  const { t } = useTranslation();
  const { memberName, serverUrl } = useSelector((state) => state.account);
  const isRemoved = serverUrl === null;
  return (
    <ConfirmSheet
      kind="danger"
      title={t('account.other.title')}
      message={t(isRemoved ? 'account.other.removed' : 'account.other.message', {
        memberName,
        serverUrl,
      })}
      confirmLabel={t('account.other.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {isRemoved ? null : <UnsentWork />}
    </ConfirmSheet>
  );
}
