import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountdown } from '../../hooks/common/useCountdown';
import { showErrorToast, showToast } from '../../utils/toasts';
import { Button } from '../common';

const RESEND_DELAY_MS = 30_000;

type ResendCodeButtonProps = {
  codeCount?: number;
  isLoading: boolean;
  onResend: () => Promise<unknown>;
};

export function ResendCodeButton({
  codeCount: count = 1,
  isLoading,
  onResend,
}: ResendCodeButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useCountdown(sentAtMs + RESEND_DELAY_MS);

  async function resendCode(): Promise<void> {
    await onResend();
    setSentAtMs(Date.now());
    showToast(t('auth.codeResent', { count }));
  }

  return (
    <Button
      variant="text"
      label={
        remainingSeconds > 0
          ? t('auth.resendIn', { count, seconds: remainingSeconds })
          : t('auth.resend', { count })
      }
      isDisabled={remainingSeconds > 0}
      isLoading={isLoading}
      onPress={() => resendCode().catch(showErrorToast)}
    />
  );
}
