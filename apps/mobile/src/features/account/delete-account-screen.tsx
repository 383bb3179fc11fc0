import { yupResolver } from '@hookform/resolvers/yup';
import { codeSchema, passwordSchema, type DeleteAccountRequest } from '@meal-logging/domain';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { getDeviceTimeZone } from '../../services/device/time-zone';
import { useServices } from '../../services/services-provider';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormTextField } from '../../ui/form-fields';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ConfirmDialog } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAsyncAction } from '../../ui/use-async-action';
import { PasswordField } from '../auth/credential-fields';
import { ExpiredSignInBanner } from '../auth/expired-sign-in-banner';
import { useFreshBillingContext } from '../billing/billing-context';
import { requireToken, useAccount, useSessionStore } from '../session/session-context';

const passwordFormSchema = object({ credential: passwordSchema.required() });
const codeFormSchema = object({ credential: codeSchema.required() });

/** Also shown while the entitlement is unknown, since a missed cancellation costs money. */
function SubscriptionWarning(): ReactNode {
  const { t } = useTranslation();
  const { status } = useFreshBillingContext();
  return (
    status?.entitlement.isPremium !== false && (
      <Banner tone="attention" message={t('account.deletion.subscription')} />
    )
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { authService } = useServices();
  const sessionStore = useSessionStore();
  const account = useAccount();
  const { email } = account;
  const [challengeId, setChallengeId] = useState<string | null>(null);
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<DeleteAccountRequest | null>(null);
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(challengeId ? codeFormSchema : passwordFormSchema),
    defaultValues: { credential: '' },
  });

  const submit = useAsyncAction(
    handleSubmit(({ credential }) =>
      setUnconfirmedRequest(challengeId ? { challengeId, code: credential } : { password: credential }),
    ),
  );
  const deletion = useAsyncAction(async (request: DeleteAccountRequest) => {
    setUnconfirmedRequest(null);
    await sessionStore.deleteAccount(requireToken(account), request);
  });
  const codeRequest = useAsyncAction(async () => {
    setChallengeId((await authService.requestCode({ email, timezone: getDeviceTimeZone() })).challengeId);
    reset();
  });

  function renderError(): ReactNode {
    if (account.token === null) return <ExpiredSignInBanner />;
    const errorCode = codeRequest.errorCode ?? deletion.errorCode;
    if (errorCode !== 'invalid_credentials') return <ErrorBanner code={errorCode} />;
    return !challengeId && <Banner tone="attention" message={t('account.deletion.wrongPassword')} />;
  }

  return (
    <Screen
      header={<ScreenHeader title={t('account.deletion.title')} />}
      footer={
        <Button
          label={t('account.deletion.submit')}
          variant="attention"
          isBusy={deletion.isPending}
          isDisabled={account.token === null}
          onPress={submit.run}
        />
      }
    >
      <Card>
        <Text>{t('account.deletion.consequences', { email })}</Text>
        <Text color="textMuted">{t('account.deletion.exportHint')}</Text>
      </Card>
      <SubscriptionWarning />
      {challengeId ? (
        <FormTextField
          control={control}
          name="credential"
          label={t('auth.code')}
          hint={t('auth.verification.message', { email })}
          errorMessage={t('auth.validation.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => submit.run()}
        />
      ) : (
        <PasswordField
          control={control}
          name="credential"
          label={t('auth.password')}
          onSubmitEditing={submit.run}
        />
      )}
      {renderError()}
      <Button
        label={t(challengeId ? 'auth.verification.resend' : 'account.deletion.requestCode')}
        variant="plain"
        isBusy={codeRequest.isPending}
        onPress={codeRequest.run}
      />
      {unconfirmedRequest && (
        <ConfirmDialog
          title={t('account.deletion.confirmTitle')}
          message={t('account.deletion.confirmMessage')}
          actions={[
            {
              label: t('account.deletion.confirm'),
              variant: 'attention',
              onPress: () => deletion.run(unconfirmedRequest),
            },
          ]}
          onClose={() => setUnconfirmedRequest(null)}
        />
      )}
    </Screen>
  );
}
