import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { BillingAccount } from '../../types/memberships';
import { joinDetails } from '../../utils/text';
import { Avatar, Badge, Card, ListRow } from '../common';

type BillingAccountCardProps = { account: BillingAccount };

export function BillingAccountCard({ account }: BillingAccountCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { id: accountId, section, name, className, externalId } = account;
  const { memberCount, leavingOn, isArchived } = account;

  const badge = leavingOn ? (
    <Badge
      label={t(isArchived ? 'leavers.archived.badge' : 'leavers.leaving.badge', {
        date: calendar.formatShortDate(leavingOn),
      })}
      tone={isArchived ? 'neutral' : 'warning'}
    />
  ) : (
    <Badge
      label={t('accounts.memberCount', { count: memberCount })}
      tone={memberCount > 0 ? 'success' : 'neutral'}
    />
  );
  return (
    <Card onPress={() => navigation.navigate('BillingAccountDetail', { section, accountId })}>
      <ListRow
        isClamped
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(className, externalId)}
        trailing={badge}
      />
    </Card>
  );
}
