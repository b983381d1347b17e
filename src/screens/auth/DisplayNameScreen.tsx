import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ScreenHeader } from '../../components/common';
import { DisplayNameForm } from '../../components/users/DisplayNameForm';
import { SignOutDialog } from '../../components/users/SignOutDialog';
import { useUpdateProfile } from '../../hooks/users/useUpdateProfile';

export function DisplayNameScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <DisplayNameForm
        header={
          <ScreenHeader
            isRoot
            title={t('auth.welcome')}
            subtitle={t('auth.namePrompt')}
            action={
              <Button
                variant="text"
                label={t('settings.signOut')}
                onPress={() => setIsConfirmingSignOut(true)}
              />
            }
          />
        }
        displayName=""
        submitLabel={t('common.continue')}
        onSubmit={updateProfile.mutateAsync}
      />
      <SignOutDialog
        isVisible={isConfirmingSignOut}
        onDismiss={() => setIsConfirmingSignOut(false)}
      />
    </>
  );
}
