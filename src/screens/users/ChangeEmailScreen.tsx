import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Card,
  FormEmailField,
  FormLayout,
  ScreenHeader,
} from '../../components/common';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useRequestEmailChange } from '../../hooks/users/useEmailChange';
import type { ScreenProps } from '../../types/navigation';
import { showFormError } from '../../utils/formErrors';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const kind = user.email ? 'email' : 'phone';
  const currentRecipient = user[kind] ?? '';
  const requestEmailChange = useRequestEmailChange();
  const form = useForm({ defaultValues: { email: '' } });

  async function sendCodes(values: { email: string }): Promise<void> {
    const email = values.email.trim();
    await requestEmailChange.mutateAsync(
      { email },
      { onSuccess: () => navigation.navigate('ConfirmEmail', { email, currentRecipient }) },
    );
    // The screen stays in the stack for correcting the address, and must then close without asking.
    form.reset({ email });
  }

  const submitForm = form.handleSubmit(values =>
    sendCodes(values).catch(error => showFormError(form, error)),
  );

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={t('emailChange.title')} />}
      submitLabel={t('emailChange.sendCodes')}
      onSubmit={sendCodes}
    >
      <Card title={t('emailChange.current')}>
        <AppText variant="cardTitle">{currentRecipient}</AppText>
      </Card>
      <Card>
        <FormEmailField
          control={form.control}
          name="email"
          rules={{ isRequired: true }}
          label={t('emailChange.newLabel')}
          placeholder={t('auth.email.placeholder')}
          hint={t(`emailChange.hint.${kind}`)}
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      {kind === 'email' && (
        <Banner
          icon={MailQuestionMark}
          tone="info"
          title={t('emailChange.lostTitle')}
          message={t('emailChange.lostMessage')}
        />
      )}
    </FormLayout>
  );
}
