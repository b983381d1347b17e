import { useMutation } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { ApiError } from '../../utils/apiError';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText, Button, Card, CodeInput, ScreenLayout, type ButtonVariant } from '../common';
import { ResendCodeButton } from './ResendCodeButton';

type CodeEntryFormProps = PropsWithChildren<{
  header: ReactNode;
  /** Where the code was sent. */
  delivery: { kind: 'email' | 'phone'; recipient: string };
  /** Replaces the default "code sent" message. */
  message?: string;
  hint?: string;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  isSubmitDisabled?: boolean;
  /** A rejection is shown under the code. */
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}>;

/** A screen for a one-time code, which is submitted with its last digit. `children` follow the code. */
export function CodeEntryForm({
  header,
  delivery: { kind, recipient },
  message,
  hint,
  submitLabel,
  submitVariant,
  isSubmitDisabled = false,
  onSubmit,
  onResend,
  children,
}: CodeEntryFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { codeLength, codeLifetimeMinutes } = useServerConfig().limits;
  const [code, setCode] = useState('');
  const submission = useMutation({ mutationFn: (completeCode: string) => onSubmit(completeCode) });
  const resend = useMutation({ mutationFn: () => onResend(), onSuccess: () => changeCode('') });

  function changeCode(nextCode: string): void {
    if (submission.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    submission.reset();
    if (nextCode.length === codeLength && !isSubmitDisabled) {
      submission.mutate(nextCode);
    }
  }

  // Sending a rejected code again would only consume an attempt.
  const isRejected = submission.error instanceof ApiError && submission.error.status === 422;
  return (
    <ScreenLayout
      header={header}
      footer={
        <Button
          variant={submitVariant}
          label={submitLabel}
          isDisabled={isSubmitDisabled || isRejected || code.length < codeLength}
          isLoading={submission.isPending}
          onPress={() => submission.mutate(code)}
        />
      }
    >
      <Card>
        <AppText role="heading" variant="title">
          {t(`auth.${kind}.checkInbox`)}
        </AppText>
        <AppText color="mutedText">
          {message ?? t('auth.codeSent', { recipient, minutes: codeLifetimeMinutes })}
        </AppText>
        <CodeInput
          label={t('auth.codeLabel')}
          hint={hint}
          length={codeLength}
          value={code}
          error={submission.error ? getErrorMessage(submission.error) : undefined}
          onChange={changeCode}
        />
        {children}
      </Card>
      <ResendCodeButton isLoading={resend.isPending} onResend={() => resend.mutateAsync()} />
    </ScreenLayout>
  );
}
