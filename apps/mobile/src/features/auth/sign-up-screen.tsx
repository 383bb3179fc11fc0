import { yupResolver } from '@hookform/resolvers/yup';
import { signUpRequestSchema } from '@meal-logging/domain';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDeviceTimeZone } from '../../services/device/time-zone';
import { useServices } from '../../services/services-provider';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useAsyncAction } from '../../ui/use-async-action';
import { CodeVerification, type Verification } from './code-verification';
import { EmailField, PasswordField } from './credential-fields';

const formSchema = signUpRequestSchema.omit(['timezone']);

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const { authService } = useServices();
  const [verification, setVerification] = useState<Verification | null>(null);
  const { control, handleSubmit, setFocus } = useForm({ resolver: yupResolver(formSchema) });
  const submit = useAsyncAction(
    handleSubmit(async ({ email, password }) => {
      const sendCode: Verification['sendCode'] = () =>
        authService.signUp({ email, password, timezone: getDeviceTimeZone() });
      setVerification({ ...(await sendCode()), email, sendCode, isPasswordReset: false });
    }),
  );

  if (verification)
    return <CodeVerification verification={verification} onBack={() => setVerification(null)} />;
  return (
    <Screen
      header={<ScreenHeader title={t('auth.signUp')} />}
      footer={<Button label={t('auth.signUp')} isBusy={submit.isPending} onPress={submit.run} />}
    >
      <Text color="textMuted">{t('auth.signUpMessage')}</Text>
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        isNew
        onSubmitEditing={submit.run}
      />
      <ErrorBanner code={submit.errorCode} />
    </Screen>
  );
}
