import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  ScreenHeader,
  ScreenLayout,
} from '../../components/common';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useUnreadCount } from '../../hooks/home/useHome';
import {
  useMarkAllRead,
  useNotifications,
  useOpenNotification,
  useRefreshNotifications,
} from '../../hooks/notifications/useNotifications';
import type { ScreenProps } from '../../types/navigation';
import { getDayTitle } from '../../utils/dayTitle';

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isOnline = useIsOnline();
  const notificationsQuery = useNotifications();
  const unreadCount = useUnreadCount();
  const refreshNotifications = useRefreshNotifications();
  const openNotification = useOpenNotification();
  const markAllRead = useMarkAllRead();

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('notifications.title')}
          subtitle={unreadCount > 0 ? t('notifications.unreadCount', { unreadCount }) : undefined}
          action={
            <IconButton
              icon={Settings}
              label={t('notificationSettings.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
      footer={
        unreadCount > 0 && (
          <Button
            variant="secondary"
            icon={CheckCheck}
            label={t('notifications.markAllRead')}
            isDisabled={!isOnline}
            isLoading={markAllRead.isPending}
            onPress={markAllRead.mutate}
          />
        )
      }
    >
      <PagedList
        query={notificationsQuery}
        onRefresh={refreshNotifications}
        getGroupTitle={({ createdAt }) => getDayTitle(calendar, createdAt)}
        renderItem={notification => (
          <NotificationCard notification={notification} onPress={openNotification} />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
