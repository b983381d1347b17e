import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/common';
import { DisplayNameForm } from '../../components/settings/DisplayNameForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useUpdateProfile } from '../../hooks/settings/useUpdateProfile';
import type { ScreenProps } from '../../navigation/types';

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
        updateProfile.mutateAsync(profile, { onSuccess: () => navigation.goBack() })
      }
    />
  );
}
