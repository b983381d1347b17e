import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  ChipGroup,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
} from '../../components/common';
import { BillingAccountList } from '../../components/memberships/BillingAccountList';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useBillingAccounts } from '../../hooks/memberships/useBillingAccounts';
import type { ScreenProps } from '../../types/navigation';
import { getAccountKind, isManager, isStaff } from '../../utils/memberships/memberships';

const STATUSES = ['active', 'archived'] as const;

export function BillingAccountsScreen({
  route,
  navigation,
}: ScreenProps<'BillingAccounts'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const user = useCurrentUser();
  const canEdit = isManager(user, section);
  const [selectedStatus, setSelectedStatus] = useState<(typeof STATUSES)[number]>('active');
  const hasArchived = Boolean(useBillingAccounts({ section, status: 'archived' }).data?.length);
  const status = hasArchived ? selectedStatus : 'active';
  const title = t('staff.tools.BillingAccounts.title', { context: section });

  if (!isStaff(user, section)) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <ScreenLayout
      header={<ScreenHeader title={title} subtitle={t(`sections.${section}`)} />}
      footer={
        canEdit && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon={Upload}
              label={t('accounts.import')}
              onPress={() => navigation.navigate('Import', { section, kind: 'accounts' })}
            />
            <Button
              icon={Plus}
              label={t(`accounts.${getAccountKind(section)}.new`)}
              onPress={() => navigation.navigate('NewBillingAccount', { section })}
            />
          </ButtonRow>
        )
      }
      isScrollable={false}
    >
      <BillingAccountList
        filter={{ section, status }}
        header={
          hasArchived && (
            <ChipGroup
              label={title}
              options={STATUSES.map(value => ({ value, label: t(`leavers.filters.${value}`) }))}
              value={status}
              onChange={setSelectedStatus}
            />
          )
        }
        emptyMessage={t(canEdit ? 'accounts.emptyMessage' : 'accounts.emptyMessageForStaff')}
      />
    </ScreenLayout>
  );
}
