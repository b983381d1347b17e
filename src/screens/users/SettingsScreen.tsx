import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import IdCard from 'lucide-react-native/icons/id-card';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard, ScreenHeader, ScreenLayout } from '../../components/common';
import { LocationPermissionSheet } from '../../components/map/LocationPermissionSheet';
import { ProfileCard } from '../../components/users/ProfileCard';
import { SignOutDialog } from '../../components/users/SignOutDialog';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useLocationPermission } from '../../hooks/map/useLocationPermission';
import { useLegalLinks } from '../../hooks/users/useLegalLinks';

export function SettingsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const locationPermission = useLocationPermission();
  const legalLinks = useLegalLinks();
  const [isLocationSheetOpen, setIsLocationSheetOpen] = useState(false);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <ScreenLayout header={<ScreenHeader title={t('tabs.Settings')} isRoot />}>
      <ProfileCard user={user} />
      <MenuCard
        items={[
          {
            icon: UserRound,
            title: t('settings.profile'),
            subtitle: t('settings.profileHint'),
            onPress: () => navigation.navigate('EditName'),
          },
          {
            icon: IdCard,
            tone: 'success',
            title: t('settings.memberships'),
            subtitle: t('settings.membershipsHint'),
            onPress: () => navigation.navigate('Memberships'),
          },
          {
            icon: Bell,
            tone: 'warning',
            title: t('settings.notifications'),
            subtitle: t('settings.notificationsHint'),
            onPress: () => navigation.navigate('NotificationSettings'),
          },
          {
            icon: Ban,
            tone: 'neutral',
            title: t('blocks.title'),
            subtitle: t('blocks.hint'),
            onPress: () => navigation.navigate('BlockedUsers'),
          },
          {
            icon: MapPin,
            tone: 'office',
            title: t('settings.location'),
            subtitle: locationPermission && t(`location.permission.${locationPermission}.title`),
            onPress: () => setIsLocationSheetOpen(true),
          },
        ]}
      />
      <MenuCard
        items={[
          {
            icon: Mail,
            title: t('emailChange.title'),
            subtitle: t(user.email ? 'emailChange.changeHint' : 'emailChange.addHint'),
            onPress: () => navigation.navigate('ChangeEmail'),
          },
          {
            icon: Smartphone,
            tone: 'success',
            title: t('phones.title'),
            subtitle: t('phones.hint'),
            onPress: () => navigation.navigate('SignedInPhones'),
          },
        ]}
      />
      {legalLinks.length > 0 && <MenuCard items={legalLinks} />}
      <MenuCard
        items={[
          {
            icon: LogOut,
            tone: 'danger',
            title: t('settings.signOut'),
            onPress: () => setIsConfirmingSignOut(true),
          },
          {
            icon: UserRoundX,
            tone: 'danger',
            title: t('settings.deleteAccount'),
            onPress: () => navigation.navigate('DeleteAccount'),
          },
        ]}
      />
      {locationPermission && (
        <LocationPermissionSheet
          permission={locationPermission}
          isVisible={isLocationSheetOpen}
          onDismiss={() => setIsLocationSheetOpen(false)}
        />
      )}
      <SignOutDialog
        isVisible={isConfirmingSignOut}
        onDismiss={() => setIsConfirmingSignOut(false)}
      />
    </ScreenLayout>
  );
}
