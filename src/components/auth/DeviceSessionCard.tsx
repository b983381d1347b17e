import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignOutSession } from '../../hooks/auth/useDeviceSessions';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { DeviceSession } from '../../types/api';
import { showToast } from '../../utils/toasts';
import { AppText, Card, ConfirmDialog, IconButton, IconTile } from '../common';

type DeviceSessionCardProps = { session: DeviceSession };

export function DeviceSessionCard({ session }: DeviceSessionCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isOnline = useIsOnline();
  const signOutSession = useSignOutSession(session.id);
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await signOutSession.mutateAsync();
    showToast(t('phones.signOut.done'));
  });
  const { isCurrent, createdAt, lastUsedAt } = session;
  const name = session.deviceName ?? t('phones.unnamed');
  const lastUse =
    calendar.countDaysUntil(lastUsedAt) >= 0
      ? t('phones.usedToday')
      : t('phones.lastUsed', { date: calendar.formatShortDate(lastUsedAt) });

  return (
    <Card style={styles.card}>
      <IconTile icon={Smartphone} tone={isCurrent ? 'success' : 'info'} />
      <View style={styles.summary}>
        <AppText variant="cardTitle">{name}</AppText>
        <AppText variant="caption" color={isCurrent ? 'success' : 'mutedText'}>
          {isCurrent ? t('phones.inUse') : lastUse}
        </AppText>
        {createdAt !== null && (
          <AppText variant="caption" color="mutedText">
            {t('phones.signedIn', { time: calendar.formatDateTime(createdAt) })}
          </AppText>
        )}
      </View>
      {!isCurrent && (
        <IconButton
          icon={LogOut}
          label={t('phones.signOut.label', { name })}
          isDisabled={!isOnline}
          onPress={openDialog}
        />
      )}
      <ConfirmDialog
        {...dialogProps}
        title={t('phones.signOut.title', { name })}
        message={t('phones.signOut.message')}
        confirmLabel={t('phones.signOut.confirm')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: 2 },
});
