import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/common';
import { DisplayNameForm } from '../../components/users/DisplayNameForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useUpdateProfile } from '../../hooks/users/useUpdateProfile';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';

export function EditNameScreen({ navigation }: ScreenProps<'EditName'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();

  return (
    <DisplayNameForm
      header={<ScreenHeader title={t('settings.profile')} />}
      displayName={user.displayName ?? ''}
      submitLabel={t('common.save')}
      onSubmit={profile =>
        updateProfile.mutateAsync(profile, { onSuccess: () => closeScreen(navigation) })
      }
    />
  );
}
