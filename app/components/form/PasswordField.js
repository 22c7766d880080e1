import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../IconButton';
import TextField from './TextField';

export default function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      kind="secret"
      icon="lock-outline"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isShown}
      trailing={
        <IconButton
          icon={isShown ? 'eye-outline' : 'eye-off-outline'}
          tone="muted"
          label={t(isShown ? 'common.hideTyping' : 'common.showTyping')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
