import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { readSignInForm } from '../services/account/signInForm.js';
import { useAction } from './useAction.js';
import { useAdapters, useServices } from './useRuntime.js';

/** What is typed on the Sign-in screen, and what came of sending it. */
export function useSignInForm() {
  const { session } = useServices();
  const { allowsHttp } = useAdapters();
  const account = useSelector((state) => state.account);
  const biometric = useSelector((state) => state.settings.biometric);
  const [values, setValues] = useState({
    address: account.serverUrl ?? '',
    username: account.username ?? '',
    password: '',
    biometric,
  });
  const [faults, setFaults] = useState({});
  const [isOtherAccount, setIsOtherAccount] = useState(false);

  const signIn = useAction(async () => {
    const found = readSignInForm(values, { allowsHttp }).faults;
    setFaults(found);
    if (Object.values(found).some(Boolean)) return;
    Keyboard.dismiss();
    try {
      await session.signIn(values);
    } catch (error) {
      if (error.code !== 'other_account') throw error;
      setIsOtherAccount(true);
    }
  });

  return {
    values,
    faults,
    error: signIn.error,
    isBusy: signIn.isBusy,
    isReturning: account.status === 'refused',
    isOtherAccount,
    submit: signIn.run,
    replaceAccount: () => session.signIn({ ...values, mayReplaceAccount: true }),
    closeWarning: () => setIsOtherAccount(false),

    change(name, value) {
      setValues((current) => ({ ...current, [name]: value }));
      setFaults((current) => ({ ...current, [name]: null }));
    },
  };
}
