import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  FormLayout,
  FormTextField,
  IconTile,
  ScreenHeader,
} from '../../components/common';
import { useRequestCode } from '../../hooks/auth/useSignIn';
import type { ScreenProps } from '../../types/navigation';
import { showFormError } from '../../utils/formErrors';
import { replaceScreen } from '../../utils/navigation';

const APPEARANCES = {
  locked: { icon: LockKeyhole, tone: 'warning' },
  linkOpened: { icon: LockKeyholeOpen, tone: 'success' },
} as const;

export function UnlockSignInScreen({
  navigation,
  route,
}: ScreenProps<'UnlockSignIn'>): React.JSX.Element {
  const { t } = useTranslation();
  const { recipient, unlockKey: linkedKey = '' } = route.params;
  const kind = recipient.includes('@') ? 'email' : 'phone';
  const stage = linkedKey ? 'linkOpened' : 'locked';
  const requestCode = useRequestCode();
  const form = useForm({ defaultValues: { unlockKey: linkedKey } });

  async function sendCode({ unlockKey }: { unlockKey: string }): Promise<void> {
    await requestCode.mutateAsync({ [kind]: recipient, unlockKey });
    replaceScreen(navigation, 'CodeEntry', { kind, recipient, unlockKey });
  }

  const submitForm = form.handleSubmit(values =>
    sendCode(values).catch(error => showFormError(form, error)),
  );

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={t('auth.unlock.title')} />}
      submitLabel={t('auth.sendCode')}
      onSubmit={sendCode}
    >
      <Card>
        <IconTile {...APPEARANCES[stage]} />
        <AppText role="heading" variant="title">
          {t(`auth.unlock.${stage}.heading`)}
        </AppText>
        <AppText color="mutedText">{t(`auth.unlock.${stage}.message`, { recipient })}</AppText>
        <FormTextField
          control={form.control}
          name="unlockKey"
          rules={{ isRequired: true }}
          label={t('auth.unlock.keyLabel')}
          placeholder={t('auth.unlock.keyPlaceholder')}
          hint={t(`auth.unlock.${stage}.hint`)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </FormLayout>
  );
}
