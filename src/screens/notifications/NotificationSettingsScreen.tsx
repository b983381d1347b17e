import { useTranslation } from 'react-i18next';
import {
  AppText,
  QueryFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { PermissionCard } from '../../components/notifications/PermissionCard';
import { PreferenceCard } from '../../components/notifications/PreferenceCard';
import { CATEGORY_APPEARANCE } from '../../config/notificationCategories';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import {
  useChangeNotificationPermission,
  useNotificationPermission,
} from '../../hooks/notifications/useNotificationPermission';
import {
  useNotificationPreferences,
  useUpdatePreference,
} from '../../hooks/notifications/useNotificationPreferences';

const CARD_BLOCK_HEIGHTS = [180, 180];

export function NotificationSettingsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const permissionStatus = useNotificationPermission();
  const changePermission = useChangeNotificationPermission();
  const preferencesQuery = useNotificationPreferences();
  const updatePreference = useUpdatePreference();
  // A newer server can list a category that this version of the app does not support.
  const preferences = preferencesQuery.data?.filter(
    ({ category }) => category in CATEGORY_APPEARANCE,
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('notificationSettings.title')} />}
      onRefresh={preferencesQuery.refetch}
    >
      <StaleDataBanner query={preferencesQuery} />
      {permissionStatus && (
        <PermissionCard
          status={permissionStatus}
          onChange={() => changePermission.mutate(permissionStatus)}
        />
      )}
      {preferences ? (
        preferences.map(preference => (
          <PreferenceCard
            key={preference.category}
            preference={preference}
            hasEmailToggle={email !== null}
            onChange={updatePreference.mutate}
          />
        ))
      ) : (
        <QueryFallback query={preferencesQuery} blockHeights={CARD_BLOCK_HEIGHTS} />
      )}
      <AppText variant="caption" color="mutedText" align="center">
        {t('notificationSettings.footnote')}
      </AppText>
      {email !== null && (
        <AppText variant="caption" color="mutedText" align="center">
          {t('notificationSettings.emailFootnote', { email })}
        </AppText>
      )}
    </ScreenLayout>
  );
}
