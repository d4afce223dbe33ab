import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInForm } from '../../hooks/useSignInForm.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { TextField } from '../common/TextField.js';
import { BiometricSwitch } from './BiometricSwitch.js';
import { EntryPage } from './EntryPage.js';
import { OtherAccountSheet } from './OtherAccountSheet.js';
import { PasswordField } from './PasswordField.js';

const TYPED_EXACTLY = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };
const LEADS_ON = { returnKeyType: 'next', submitBehavior: 'submit' };

export function SignIn() {
  const { t } = useTranslation();
  const form = useSignInForm();
  const usernameField = useRef(null);
  const passwordField = useRef(null);

  const field = (name) => ({
    value: form.values[name],
    onChangeText: (text) => form.change(name, text),
    error: form.faults[name] ? t(`errors.${form.faults[name]}`) : null,
  });

  return (
    <EntryPage
      title={t('common.appName')}
      subtitle={t('account.signIn.subtitle')}
      footnote={t('account.signIn.help')}
    >
      {form.isReturning ? <Banner message={t('account.signIn.refused')} /> : null}
      <TextField
        label={t('account.signIn.address')}
        placeholder={t('account.signIn.addressExample')}
        inputMode="url"
        onSubmitEditing={() => usernameField.current.focus()}
        {...TYPED_EXACTLY}
        {...LEADS_ON}
        {...field('address')}
      />
      <TextField
        ref={usernameField}
        label={t('account.signIn.username')}
        autoComplete="username"
        onSubmitEditing={() => passwordField.current.focus()}
        {...TYPED_EXACTLY}
        {...LEADS_ON}
        {...field('username')}
      />
      <PasswordField ref={passwordField} onSubmitEditing={form.submit} {...field('password')} />
      <ErrorBanner error={form.error} />
      {form.isReturning ? (
        <BiometricSwitch
          value={form.values.biometric}
          onChange={(isWanted) => form.change('biometric', isWanted)}
        />
      ) : null}
      <Button label={t('account.signIn.submit')} onPress={form.submit} isBusy={form.isBusy} />
      {form.isOtherAccount ? (
        <OtherAccountSheet onConfirm={form.replaceAccount} onClose={form.closeWarning} />
      ) : null}
    </EntryPage>
  );
}
