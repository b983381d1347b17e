import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DeviceSessionCard } from '../../components/auth/DeviceSessionCard';
import { SignOutOthersButton } from '../../components/auth/SignOutOthersButton';
import {
  AppText,
  EmptyState,
  PagedList,
  ScreenHeader,
  ScreenLayout,
} from '../../components/common';
import { spacing } from '../../config/theme';
import { useDeviceSessions } from '../../hooks/auth/useDeviceSessions';

export function SignedInPhonesScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const sessionsQuery = useDeviceSessions();
  const hasOtherSessions = sessionsQuery.data?.some(session => !session.isCurrent);

  return (
    <ScreenLayout
      isScrollable={false}
      header={<ScreenHeader title={t('phones.title')} />}
      footer={hasOtherSessions && <SignOutOthersButton />}
    >
      <PagedList
        query={sessionsQuery}
        getGroupTitle={session => t(session.isCurrent ? 'phones.current' : 'phones.others')}
        // Without the key, a recycled row would keep an open dialog for another session.
        renderItem={session => <DeviceSessionCard key={session.id} session={session} />}
        emptyState={
          <EmptyState icon={Smartphone} title={t('phones.title')} message={t('phones.noOthers')} />
        }
        footer={
          sessionsQuery.data && (
            <AppText variant="caption" color="mutedText" align="center" style={styles.note}>
              {t(hasOtherSessions ? 'phones.advice' : 'phones.noOthers')}
            </AppText>
          )
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
});
