import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { RequestBody } from '../../types/api';
import { showFormError } from '../../utils/formErrors';
import { Card, FormLayout, FormTextField } from '../common';

type DisplayNameFormProps = {
  header: ReactNode;
  displayName: string;
  submitLabel: string;
  onSubmit: (profile: RequestBody<'updateProfile'>) => Promise<unknown>;
};

export function DisplayNameForm({
  header,
  displayName,
  submitLabel,
  onSubmit,
}: DisplayNameFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const form = useForm({ defaultValues: { displayName } });
  const submitForm = form.handleSubmit(values =>
    onSubmit(values).catch(error => showFormError(form, error)),
  );

  return (
    <FormLayout form={form} header={header} submitLabel={submitLabel} onSubmit={onSubmit}>
      <Card>
        <FormTextField
          control={form.control}
          name="displayName"
          rules={{ isRequired: true, maxLength: limits.displayNameMaxLength }}
          icon={UserRound}
          label={t('settings.nameLabel')}
          hint={t('settings.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </FormLayout>
  );
}
