import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/button';
import { FormTextField, type FormFieldProps } from '../../ui/form-fields';

type CredentialFieldProps<Values extends FieldValues> = FormFieldProps<Values> & {
  onSubmitEditing: () => void;
};

export function EmailField<Values extends FieldValues>(props: CredentialFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('auth.email')}
      errorMessage={t('auth.validation.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
      enterKeyHint="next"
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: CredentialFieldProps<Values> & { label: string; isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      hint={isNew ? t('auth.passwordHint') : undefined}
      errorMessage={t(isNew ? 'auth.validation.newPassword' : 'auth.validation.password')}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      suffix={
        <IconButton
          variant="muted"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
