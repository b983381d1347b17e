import Ticket from 'lucide-react-native/icons/ticket';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { RequestBody } from '../../types/api';
import { showFormError } from '../../utils/formErrors';
import { Button, Card, FormTextField } from '../common';

type InvitationCodeFormProps = {
  onSubmit: (body: RequestBody<'linkMembership'>) => Promise<unknown>;
};

export function InvitationCodeForm({ onSubmit }: InvitationCodeFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { code: '' } });

  const submitForm = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
      Keyboard.dismiss();
      form.resetField('code');
    } catch (error) {
      showFormError(form, error);
    }
  });

  return (
    <Card title={t('memberships.add')}>
      <FormTextField
        control={form.control}
        name="code"
        rules={{ isRequired: true }}
        icon={Ticket}
        label={t('memberships.codeLabel')}
        placeholder={t('memberships.codePlaceholder')}
        hint={t('memberships.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('memberships.link')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </Card>
  );
}
