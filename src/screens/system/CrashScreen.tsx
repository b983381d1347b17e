import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { EmptyState, ScreenHeader, ScreenLayout } from '../../components/common';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';

type CrashScreenProps = { onRetry: () => void };

/** Replaces the navigator, so it uses neither navigation nor server data. */
export function CrashScreen({ onRetry }: CrashScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  const isDark = useColorScheme() === 'dark';
  useAnnouncement(t('crash.title'));

  return (
    <ScreenLayout header={<ScreenHeader title={t('common.appName')} isRoot />}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScreenLayout>
  );
}
