import { yupResolver } from '@hookform/resolvers/yup';
import { emailSchema, signInRequestSchema } from '@meal-logging/domain';
import Mail from 'lucide-react-native/icons/mail';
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
import { useSessionStore } from '../session/session-context';
import { CodeVerification, type Verification } from './code-verification';
import { EmailField, PasswordField } from './credential-fields';
import { useCompleteSignIn } from './use-complete-sign-in';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { authService } = useServices();
  const completeSignIn = useCompleteSignIn();
  const [activeAccount] = useSessionStore().accounts;
  const [verification, setVerification] = useState<Verification | null>(null);
  const form = useForm({
    resolver: yupResolver(signInRequestSchema),
    defaultValues: { email: activeAccount?.token === null ? activeAccount.email : '', password: '' },
  });
  const submit = useAsyncAction(
    form.handleSubmit(async (request) => completeSignIn(await authService.signIn(request))),
  );
  const codeRequest = useAsyncAction(async (isPasswordReset: boolean) => {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = emailSchema.cast(form.getValues('email'));
    const sendCode: Verification['sendCode'] = () =>
      authService.requestCode({ email, timezone: getDeviceTimeZone() });
    setVerification({ ...(await sendCode()), email, sendCode, isPasswordReset });
  });

  if (verification)
    return <CodeVerification verification={verification} onBack={() => setVerification(null)} />;
  return (
    <Screen
      header={<ScreenHeader title={t('auth.signIn')} />}
      footer={<Button label={t('auth.signIn')} isBusy={submit.isPending} onPress={submit.run} />}
    >
      <Text color="textMuted">{t('auth.signInMessage')}</Text>
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submit.run}
      />
      <ErrorBanner code={submit.errorCode} />
      <Button
        label={t('auth.forgotPassword')}
        variant="plain"
        isDisabled={codeRequest.isPending}
        onPress={() => codeRequest.run(true)}
      />
      <Button
        label={t('auth.requestCode')}
        variant="secondary"
        icon={Mail}
        isBusy={codeRequest.isPending}
        onPress={() => codeRequest.run(false)}
      />
      <ErrorBanner code={codeRequest.errorCode} />
    </Screen>
  );
}
