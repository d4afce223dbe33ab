import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { ConfirmSheet } from '../common/ConfirmSheet.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { IconButton } from '../common/IconButton.js';

/** Deletes a note, and asks first when typed text would be lost. */
export function DeleteNote({ text, onDelete }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const deleteAtOnce = useAction(onDelete);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('notes.delete')}
        onPress={text.trim() ? () => setIsAsking(true) : deleteAtOnce.run}
      />
      <ErrorBanner error={deleteAtOnce.error} />
      {isAsking ? (
        <ConfirmSheet
          kind="danger"
          title={t('notes.confirmDelete.title')}
          message={t('notes.confirmDelete.message')}
          confirmLabel={t('notes.confirmDelete.confirm')}
          onConfirm={onDelete}
          onClose={() => setIsAsking(false)}
        />
      ) : null}
    </>
  );
}
