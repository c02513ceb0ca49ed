import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { LegalLinks } from '../components/account/LegalLinks';
import { FormIntroduction } from '../components/auth/FormIntroduction';
import { Button, FormTextField, Header, Notice, Screen } from '../components/ui';
import { useDescribeError } from '../hooks/useDescribeError';
import { usePendingAction } from '../hooks/usePendingAction';
import type { ScreenProps } from '../navigation/types';
import { useSendCode } from '../services/auth';
import { ApiError } from '../services/errors';
import { useSessionStore } from '../stores/session';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const describeError = useDescribeError();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const sendCode = useSendCode();
  // Only the shape is checked here: the server decides which addresses it can mail.
  const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t('signIn.invalidEmail'));
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ email: emailSchema })),
    defaultValues: { email: '' },
  });

  const { isPending, runAction: submitEmail } = usePendingAction(
    handleSubmit(async ({ email }) => {
      try {
        await sendCode.mutateAsync(email);
        navigation.navigate('SignInCode', { email });
      } catch (error) {
        const isEmailRefused = error instanceof ApiError && error.field === 'email';
        setError(isEmailRefused ? 'email' : 'root', { message: describeError(error) });
      }
    }),
  );
  const errorMessage = formState.errors.root?.message;

  return (
    <Screen
      header={<Header title={t('signIn.header')} />}
      footer={<Button label={t('signIn.submit')} isLoading={isPending} onPress={submitEmail} />}
    >
      {hasExpired && <Notice message={t('signIn.sessionExpired')} />}
      <FormIntroduction icon="email-outline" title={t('signIn.title')}>
        {t('signIn.introduction')}
      </FormIntroduction>
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <LegalLinks />
    </Screen>
  );
}
