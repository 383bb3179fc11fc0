import { yupResolver } from '@hookform/resolvers/yup';
import { codeSchema, newPasswordSchema, type ChallengeResponse } from '@meal-logging/domain';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useServices } from '../../services/services-provider';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-fields';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useAsyncAction } from '../../ui/use-async-action';
import { useBackInterception } from '../../ui/use-back-interception';
import { useBrowserBackGuard } from '../../ui/use-browser-back-guard';
import { PasswordField } from './credential-fields';
import { useCompleteSignIn } from './use-complete-sign-in';

export interface Verification extends ChallengeResponse {
  email: string;
  isPasswordReset: boolean;
  sendCode: () => Promise<ChallengeResponse>;
}

const formSchema = object({
  code: codeSchema.required(),
  newPassword: newPasswordSchema.nullable().defined(),
});

export function CodeVerification({
  verification,
  onBack,
}: {
  verification: Verification;
  onBack: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { authService } = useServices();
  const completeSignIn = useCompleteSignIn();
  const { email, isPasswordReset, sendCode } = verification;
  const [challengeId, setChallengeId] = useState(verification.challengeId);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { code: '', newPassword: isPasswordReset ? '' : null },
  });
  // This screen replaces a form within one route, so going back must not leave the route.
  useBackInterception(true, onBack);
  useBrowserBackGuard(true, onBack);
  const resend = useAsyncAction(async () => setChallengeId((await sendCode()).challengeId));
  const submit = useAsyncAction(
    handleSubmit(async ({ code, newPassword }) =>
      completeSignIn(
        await authService.verifyCode({ challengeId, code, newPassword: newPassword ?? undefined }),
      ),
    ),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('auth.verification.title')} onLeadingPress={onBack} />}
      footer={<Button label={t('auth.verification.submit')} isBusy={submit.isPending} onPress={submit.run} />}
    >
      <Text color="textMuted">{t('auth.verification.message', { email })}</Text>
      <FormTextField
        control={control}
        name="code"
        label={t('auth.code')}
        errorMessage={t('auth.validation.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
      {isPasswordReset && (
        <PasswordField
          control={control}
          name="newPassword"
          label={t('auth.newPassword')}
          isNew
          onSubmitEditing={submit.run}
        />
      )}
      <ErrorBanner code={resend.errorCode ?? submit.errorCode} />
      {challengeId !== verification.challengeId && !resend.errorCode && (
        <Banner isAlert icon={MailCheck} message={t('auth.verification.resent')} />
      )}
      <Button
        label={t('auth.verification.resend')}
        variant="plain"
        isBusy={resend.isPending}
        onPress={resend.run}
      />
    </Screen>
  );
}
