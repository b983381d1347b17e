import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormCodeField } from '../../components/auth/FormCodeField';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { AppText, Card, FormLayout, ScreenHeader } from '../../components/common';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useChangeEmail, useRequestEmailChange } from '../../hooks/users/useEmailChange';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

const EMPTY_CODES = { currentCode: '', newCode: '' };
// This screen and ChangeEmailScreen under it.
const FLOW_SCREEN_COUNT = 2;

export function ConfirmEmailScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmEmail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { email, currentRecipient } = route.params;
  const { codeLifetimeMinutes } = useServerConfig().limits;
  const requestEmailChange = useRequestEmailChange();
  const changeEmail = useChangeEmail();
  const form = useForm({ defaultValues: EMPTY_CODES });

  async function submitCodes(codes: typeof EMPTY_CODES): Promise<void> {
    await changeEmail.mutateAsync({ email, ...codes });
    showToast(t('emailChange.done'));
    closeScreen(navigation, FLOW_SCREEN_COUNT);
  }

  async function resendCodes(): Promise<void> {
    await requestEmailChange.mutateAsync({ email });
    form.reset();
  }

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={t('emailChange.enterCodes')} />}
      submitLabel={t('emailChange.confirm')}
      onSubmit={submitCodes}
    >
      <Card>
        <AppText color="mutedText">
          {t('emailChange.codesSent', { minutes: codeLifetimeMinutes })}
        </AppText>
        <FormCodeField
          control={form.control}
          name="currentCode"
          label={t('emailChange.codeLabel', { recipient: currentRecipient })}
          isAutoFocused
          onComplete={() => form.setFocus('newCode')}
        />
        <FormCodeField
          control={form.control}
          name="newCode"
          label={t('emailChange.codeLabel', { recipient: email })}
        />
      </Card>
      <ResendCodeButton
        codeCount={2}
        isLoading={requestEmailChange.isPending}
        onResend={resendCodes}
      />
    </FormLayout>
  );
}
