import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeInput } from '../components/auth/CodeInput';
import { FormIntroduction } from '../components/auth/FormIntroduction';
import { BackButton, Bold, Button, Header, Notice, Screen, Text } from '../components/ui';
import { CODE_LENGTH, findCode } from '../domain/signInCode';
import { useCountdown } from '../hooks/useCountdown';
import { useDescribeError } from '../hooks/useDescribeError';
import type { ScreenProps } from '../navigation/types';
import { useSendCode, useVerifyCode } from '../services/auth';
import { isClientError } from '../services/errors';
import type { Tone } from '../theme';

const RESEND_DELAY_SECONDS = 60;

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const describeError = useDescribeError();
  const sendCode = useSendCode();
  const verifyCode = useVerifyCode();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [notice, setNotice] = useState<{ tone: Tone; message: string }>();

  function showError(error: Error) {
    setNotice({ tone: 'danger', message: describeError(error) });
  }

  function enterCode(value: string) {
    if (verifyCode.isPending) return;
    setCode(value);
    setNotice(undefined);
    if (value.length < CODE_LENGTH) return;
    verifyCode.mutate(
      { email, code: value },
      {
        onError: (error) => {
          showError(error);
          // A code that the server did not refuse can be sent again.
          if (isClientError(error)) setCode('');
        },
      },
    );
  }

  async function pasteCode() {
    const pastedCode = findCode(await Clipboard.getStringAsync().catch(() => ''));
    if (pastedCode) enterCode(pastedCode);
    else setNotice({ tone: 'info', message: t('code.nothingToPaste') });
  }

  function resendCode() {
    return sendCode.mutateAsync(email).then(() => {
      restartCountdown();
      setCode('');
      setNotice({ tone: 'success', message: t('code.resent') });
    }, showError);
  }

  return (
    <Screen
      header={<Header title={t('signIn.header')} left={<BackButton />} />}
      footer={
        code.length === CODE_LENGTH ? (
          <Button
            label={t('code.submit')}
            isLoading={verifyCode.isPending}
            onPress={() => enterCode(code)}
          />
        ) : (
          <Button
            label={t('code.paste')}
            variant="secondary"
            icon="content-paste"
            onPress={pasteCode}
          />
        )
      }
    >
      <FormIntroduction icon="email-check-outline" title={t('code.title')}>
        {t('code.sentTo')} <Bold>{email}</Bold>
      </FormIntroduction>
      <CodeInput
        label={t('code.label')}
        value={code}
        hasError={notice?.tone === 'danger'}
        onChange={enterCode}
      />
      {notice && <Notice {...notice} />}
      <Text variant="caption" color="secondary">
        {t('code.hint')}
      </Text>
      {remainingSeconds > 0 ? (
        <Text variant="label" color="secondary">
          {t('code.resendIn', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <Button label={t('code.resend')} variant="text" isCompact onPress={resendCode} />
      )}
    </Screen>
  );
}
