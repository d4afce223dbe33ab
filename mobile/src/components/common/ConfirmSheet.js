import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { ErrorBanner } from './ErrorBanner.js';
import { Sheet } from './Sheet.js';
import { Wrap } from './Wrap.js';

/** Asks before `onConfirm` runs. It closes when that succeeds, and shows the error when it fails. */
export function ConfirmSheet({ title, message, confirmLabel, kind, onConfirm, onClose, children }) {
  const { t } = useTranslation();
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      {children}
      <ErrorBanner error={confirm.error} />
      <Wrap style={styles.buttons}>
        <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button kind={kind} label={confirmLabel} onPress={confirm.run} isBusy={confirm.isBusy} />
      </Wrap>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'flex-end' },
});
