import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const toggle = (
    <IconButton
      label={t(isShown ? 'common.hidePassword' : 'common.showPassword')}
      icon={isShown ? EyeOff : Eye}
      color="muted"
      onPress={() => setIsShown(!isShown)}
    />
  );
  return (
    <TextField
      keyboard="password"
      secureTextEntry={!isShown}
      after={toggle}
      {...props}
    />
  );
}
