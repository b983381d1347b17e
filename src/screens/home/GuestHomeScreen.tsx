import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ScreenLayout } from '../../components/common';
import { GuestIntroCard } from '../../components/home/GuestIntroCard';
import { HomeHeader } from '../../components/home/HomeHeader';
import { ServiceTileGrid } from '../../components/home/ServiceTileGrid';
import { PUBLIC_SERVICES } from '../../config/publicServices';
import { spacing } from '../../config/theme';
import { useThreads } from '../../hooks/chats/useThreadLists';
import { useUnreadReportIds } from '../../hooks/requests/useUnreadReportIds';

export function GuestHomeScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const supportThread = useThreads().data?.find(thread => thread.kind === 'support');
  const unreadCounts: Record<string, number | undefined> = {
    support: supportThread?.unreadCount,
    cityReport: useUnreadReportIds().length,
  };

  return (
    <ScreenLayout
      header={
        <HomeHeader title={t('guests.title')}>
          <Button
            variant="text"
            icon={LogIn}
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('Welcome')}
          />
        </HomeHeader>
      }
    >
      <GuestIntroCard />
      <ServiceTileGrid
        title={t('guests.services')}
        tiles={PUBLIC_SERVICES.map(({ name, icon, tone, route }) => ({
          icon,
          tone,
          title: t(`publicServices.${name}.title`),
          subtitle: t(`publicServices.${name}.hint`),
          unreadCount: unreadCounts[name],
          onPress: () => navigation.navigate(route),
        }))}
      />
      <View style={styles.note}>
        <AppText variant="label" align="center">
          {t('guests.signInTitle')}
        </AppText>
        <AppText variant="caption" color="mutedText" align="center">
          {t('guests.signInMessage')}
        </AppText>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
