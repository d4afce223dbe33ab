import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormats } from '../../hooks/useFormats.js';
import { useAdapters } from '../../hooks/useRuntime.js';
import { useUsedStorage } from '../../hooks/useUsedStorage.js';
import { Group } from '../common/Group.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Row.js';
import { SignOutSheet } from './SignOutSheet.js';
import { ValueRow } from './ValueRow.js';

export function AccountSettings() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { system } = useAdapters();
  const account = useSelector((state) => state.account);
  const usedBytes = useUsedStorage();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <>
      <Group title={t('settings.groups.account')}>
        <ValueRow title={t('settings.member')} value={account.memberName} />
        <ValueRow title={t('settings.group')} value={account.groupName ?? t('settings.noGroup')} />
        <ValueRow title={t('settings.server')} value={account.serverUrl} />
        <Row
          title={t('settings.signOut.title')}
          detail={t('settings.signOut.detail')}
          trailing={<Icon name="log-out-outline" />}
          onPress={() => setIsSigningOut(true)}
        />
      </Group>
      <Group title={t('settings.groups.about')}>
        <ValueRow
          title={t('settings.storage')}
          value={usedBytes === null ? '' : formats.bytes(usedBytes)}
        />
        <ValueRow title={t('settings.appVersion')} value={system.appVersion} />
        <ValueRow title={t('settings.serverVersion')} value={account.serverVersion} />
      </Group>
      {isSigningOut ? <SignOutSheet onClose={() => setIsSigningOut(false)} /> : null}
    </>
  );
}
