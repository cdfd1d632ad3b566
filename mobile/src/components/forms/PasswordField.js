import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../IconButton.js';
import TextField from './TextField.js';

export default function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      iconName="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          iconName={isVisible ? 'eye-off-outline' : 'eye-outline'}
          size={18}
          tone="muted"
          label={isVisible ? t('form.hidePassword') : t('form.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
