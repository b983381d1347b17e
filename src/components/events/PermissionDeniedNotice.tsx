import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useChangeNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { Banner, Button } from '../common';

export function PermissionDeniedNotice(): React.JSX.Element {
  const { t } = useTranslation();
  const changePermission = useChangeNotificationPermission();
  return (
    <>
      <Banner
        icon={BellOff}
        tone="warning"
        title={t('events.reminder.deniedTitle')}
        message={t('events.reminder.deniedMessage')}
      />
      <Button
        label={t('notificationSettings.openSystemSettings')}
        onPress={() => changePermission.mutate('denied')}
      />
    </>
  );
}
