import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountBilling } from '../../components/billing/accounts/AccountBilling';
import { AccountBillingSettings } from '../../components/billing/accounts/AccountBillingSettings';
import { AccountChatLink } from '../../components/chats/AccountChatLink';
import {
  Button,
  EmptyState,
  IconButton,
  Overline,
  PagedList,
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
} from '../../components/common';
import { AccountContractsLink } from '../../components/contracts/AccountContractsLink';
import { AccountOptionsSheet } from '../../components/memberships/AccountOptionsSheet';
import { BillingAccountSummary } from '../../components/memberships/BillingAccountSummary';
import { InvitationCard } from '../../components/memberships/InvitationCard';
import { LeavingBanner } from '../../components/memberships/LeavingBanner';
import { MemberCard } from '../../components/memberships/MemberCard';
import { MemberSheet } from '../../components/memberships/MemberSheet';
import { RestoreAccountButton } from '../../components/memberships/RestoreAccountButton';
import { RENTAL_SECTIONS } from '../../config/sections';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { INVOICES_TOPIC } from '../../hooks/billing/invoices/useRefreshInvoices';
import { useRefresh } from '../../hooks/common/useRefresh';
import { useBillingAccount } from '../../hooks/memberships/useBillingAccounts';
import { useInvitations } from '../../hooks/memberships/useInvitations';
import { useMembers } from '../../hooks/memberships/useMembers';
import { useOpenMember } from '../../hooks/memberships/useOpenMember';
import { MEMBERSHIP_RELATED_TOPICS } from '../../hooks/memberships/useRefreshMemberships';
import type { BillingSection } from '../../types/billing';
import type { ScreenProps } from '../../types/navigation';
import { getAccountKind, isManager, isStaff } from '../../utils/memberships/memberships';

const REFRESHED_TOPICS = [...MEMBERSHIP_RELATED_TOPICS, INVOICES_TOPIC];

export function BillingAccountDetailScreen({
  route,
  navigation,
}: ScreenProps<'BillingAccountDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section, accountId } = route.params;
  const user = useCurrentUser();
  const canEdit = isManager(user, section);
  const accountQuery = useBillingAccount(accountId);
  const membersQuery = useMembers({ section, billingAccountId: accountId });
  const invitationsQuery = useInvitations({ section, billingAccountId: accountId });
  const refreshAccount = useRefresh(REFRESHED_TOPICS);
  const [openMember, setOpenMember] = useOpenMember(membersQuery.data);
  const [isShowingOptions, setIsShowingOptions] = useState(false);
  const kind = getAccountKind(section);
  const title = t(`accounts.${kind}.label`);

  if (!isStaff(user, section)) {
    return <UnavailableScreen title={title} />;
  }
  if (!accountQuery.data) {
    return <ScreenFallback title={title} query={accountQuery} />;
  }
  const account = accountQuery.data;
  const invitations = invitationsQuery.data ?? [];

  const managerActions = (
    <>
      <IconButton
        icon={Pencil}
        label={t(`accounts.${kind}.edit`)}
        onPress={() => navigation.navigate('EditBillingAccount', { section, accountId })}
      />
      <IconButton
        icon={Ellipsis}
        label={t('leavers.options')}
        onPress={() => setIsShowingOptions(true)}
      />
    </>
  );
  const inviteButton = (
    <Button
      icon={MailPlus}
      label={t('accounts.invite')}
      onPress={() =>
        navigation.navigate('NewInvitation', { section, accountId, accountName: account.name })
      }
    />
  );
  const listHeader = (
    <>
      <LeavingBanner account={account} />
      <BillingAccountSummary account={account} />
      {RENTAL_SECTIONS.includes(account.section) && <AccountContractsLink account={account} />}
      {/* Only a billing section has accounts. */}
      <AccountChatLink section={account.section as BillingSection} accountId={accountId} />
      {canEdit && (
        <AccountBilling section={account.section as BillingSection} accountId={accountId} />
      )}
      {invitations.length > 0 && <Overline>{t('accounts.invitations')}</Overline>}
      {invitations.map(invitation => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          onPress={() => navigation.navigate('InvitationDetail', { invitationId: invitation.id })}
        />
      ))}
      {invitationsQuery.hasNextPage && (
        <Button
          variant="text"
          label={t('common.loadMore')}
          onPress={invitationsQuery.fetchNextPage}
        />
      )}
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={title} action={canEdit && managerActions} />}
      footer={
        account.isArchived ? canEdit && <RestoreAccountButton account={account} /> : inviteButton
      }
      isScrollable={false}
    >
      <PagedList
        query={membersQuery}
        onRefresh={refreshAccount}
        header={listHeader}
        footer={canEdit && <AccountBillingSettings accountId={accountId} />}
        getGroupTitle={() => t('members.title')}
        renderItem={member => <MemberCard member={member} onPress={() => setOpenMember(member)} />}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t('members.empty.active.title')}
            message={t('accounts.noMembers')}
          />
        }
      />
      {openMember && <MemberSheet member={openMember} onDismiss={() => setOpenMember(null)} />}
      {isShowingOptions && (
        <AccountOptionsSheet account={account} onDismiss={() => setIsShowingOptions(false)} />
      )}
    </ScreenLayout>
  );
}
