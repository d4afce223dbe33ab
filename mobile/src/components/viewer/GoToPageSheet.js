import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button.js';
import { Sheet } from '../common/Sheet.js';
import { TextField } from '../common/TextField.js';

function PageForm({ pageCount, onChoose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const page = /^\d+$/.test(typed.trim()) ? Number(typed) : 0;
  const exists = page >= 1 && page <= pageCount;
  const submit = () => (exists ? onChoose(page) : setHasTried(true));

  return (
    <>
      <TextField
        label={t('viewer.goTo.field', { pageCount })}
        error={hasTried && !exists ? t('viewer.goTo.invalid', { pageCount }) : null}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        submitBehavior="submit"
        inputMode="numeric"
        enterKeyHint="go"
        autoFocus
      />
      <Button label={t('viewer.goTo.confirm')} onPress={submit} />
    </>
  );
}

export function GoToPageSheet({ pageCount, onChoose, onClose }) {
  const { t } = useTranslation();

  function choose(page) {
    onChoose(page);
    onClose();
  }

  return (
    <Sheet title={t('viewer.goTo.title')} onClose={onClose}>
      <PageForm pageCount={pageCount} onChoose={choose} />
    </Sheet>
  );
}
