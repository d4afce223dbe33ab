import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton.js';
import { TextField } from '../common/TextField.js';

export function PasswordField(field) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const toggle = (
    <IconButton
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      label={t(isShown ? 'account.password.hide' : 'account.password.show')}
      onPress={() => setIsShown(!isShown)}
    />
  );

  return (
    <TextField
      label={t('account.password.label')}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      returnKeyType="go"
      trailing={toggle}
      {...field}
    />
  );
}
