import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import {
  AppText,
  Button,
  Card,
  CodeInput,
  ScreenHeader,
  ScreenLayout,
} from '../../components/common';
import { useRequestCode, useVerifyCode } from '../../hooks/auth/useSignIn';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../utils/errorMessages';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): React.JSX.Element {
  const { t } = useTranslation();
  const { kind, recipient } = route.params;
  const { codeLength, codeLifetimeMinutes } = useServerConfig().limits;
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');

  function submitCode(completeCode: string): void {
    verifyCode.mutate({ [kind]: recipient, code: completeCode });
  }

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === codeLength) {
      submitCode(nextCode);
    }
  }

  async function resendCode(): Promise<void> {
    await requestCode.mutateAsync({ [kind]: recipient });
    changeCode('');
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('auth.enterCode')} />}
      footer={
        <Button
          label={t('auth.signIn')}
          isDisabled={code.length < codeLength}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Card>
        <AppText role="heading" variant="title">
          {t(`auth.${kind}.checkInbox`)}
        </AppText>
        <AppText color="mutedText">
          {t('auth.codeSent', { recipient, minutes: codeLifetimeMinutes })}
        </AppText>
        <CodeInput
          label={t('auth.codeLabel')}
          length={codeLength}
          value={code}
          error={verifyCode.error ? getErrorMessage(verifyCode.error) : undefined}
          onChange={changeCode}
        />
      </Card>
      <ResendCodeButton isLoading={requestCode.isPending} onResend={resendCode} />
    </ScreenLayout>
  );
}
