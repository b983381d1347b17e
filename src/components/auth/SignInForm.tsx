import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ContactKind } from '../../types/navigation';
import { showFormError } from '../../utils/formErrors';
import { Button, FormTextField, SegmentedControl, type TextBoxProps } from '../common';

const CONTACT_KINDS: ContactKind[] = ['email', 'phone'];

const INPUT_PROPS: Record<ContactKind, Partial<TextBoxProps>> = {
  email: { icon: Mail, inputMode: 'email', autoComplete: 'email' },
  phone: { icon: Phone, inputMode: 'tel', autoComplete: 'tel' },
};

type SignInFormProps = {
  isPhoneEnabled: boolean;
  onSubmit: (kind: ContactKind, recipient: string) => Promise<void>;
};

export function SignInForm({ isPhoneEnabled, onSubmit }: SignInFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ContactKind>('email');
  const form = useForm({ defaultValues: { email: '', phone: '' } });
  const submitForm = form.handleSubmit(values =>
    onSubmit(kind, values[kind].trim()).catch(error => showFormError(form, error)),
  );

  return (
    <>
      {isPhoneEnabled && (
        <SegmentedControl
          label={t('auth.method')}
          options={CONTACT_KINDS.map(value => ({ value, label: t(`auth.${value}.tab`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <FormTextField
        key={kind}
        control={form.control}
        name={kind}
        rules={{ isRequired: true }}
        label={t(`auth.${kind}.label`)}
        placeholder={t(`auth.${kind}.placeholder`)}
        hint={t('auth.codeHint')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
        {...INPUT_PROPS[kind]}
      />
      <Button
        label={t('auth.sendCode')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
