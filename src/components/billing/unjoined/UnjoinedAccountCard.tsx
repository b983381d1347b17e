import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { Tone } from '../../../types/theme';
import type { UnjoinedAccount, UnjoinedContact } from '../../../types/unjoinedAccounts';
import { joinDetails } from '../../../utils/text';
import { AppText, Badge, Card, Divider, Icon, ListRow } from '../../common';

type UnjoinedAccountCardProps = { account: UnjoinedAccount; onPress: () => void };

export function UnjoinedAccountCard({
  account,
  onPress,
}: UnjoinedAccountCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();

  /** The reason why no invitation would help, which replaces the contacts. */
  function findObstacle(): { label: string; tone: Tone } | undefined {
    if (account.isArchived) {
      return { label: t('unjoined.archived'), tone: 'neutral' };
    }
    if (account.isAwaitingApproval) {
      return { label: t('unjoined.awaitingApproval'), tone: 'warning' };
    }
    return account.contacts.length === 0
      ? { label: t('unjoined.noAddress'), tone: 'danger' }
      : undefined;
  }

  function renderContact({
    email,
    status,
    invitedAt,
    isRejected,
  }: UnjoinedContact): React.JSX.Element {
    const date = invitedAt && calendar.formatShortDate(invitedAt);
    return (
      <View key={email}>
        <AppText numberOfLines={2}>{email}</AppText>
        <AppText
          variant={isRejected ? 'captionMedium' : 'caption'}
          color={isRejected ? 'danger' : 'mutedText'}
        >
          {isRejected ? t('unjoined.rejected') : t(`unjoined.contacts.${status}`, { date })}
        </AppText>
      </View>
    );
  }

  const obstacle = findObstacle();
  return (
    <Card onPress={onPress}>
      <ListRow
        isClamped
        title={joinDetails(account.name, account.className)}
        trailing={<Icon icon={ChevronRight} color="mutedText" size={18} />}
      />
      {obstacle ? (
        <View style={styles.badge}>
          <Badge {...obstacle} />
        </View>
      ) : (
        <>
          <Divider />
          {account.contacts.map(renderContact)}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start' },
});
