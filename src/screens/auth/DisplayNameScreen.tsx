import { useTranslation } from 'react-i18next';
import { Button, ScreenHeader } from '../../components/common';
import { DisplayNameForm } from '../../components/settings/DisplayNameForm';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useUpdateProfile } from '../../hooks/settings/useUpdateProfile';

export function DisplayNameScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();

  return (
    <DisplayNameForm
      header={
        <ScreenHeader
          isRoot
          title={t('auth.welcome')}
          subtitle={t('auth.namePrompt')}
          action={<Button variant="text" label={t('settings.signOut')} onPress={signOut.mutate} />}
        />
      }
      displayName=""
      submitLabel={t('common.continue')}
      onSubmit={updateProfile.mutateAsync}
    />
  );
}
