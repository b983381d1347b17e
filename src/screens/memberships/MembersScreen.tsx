import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ButtonRow,
  EmptyState,
  ScreenHeader,
  ScreenLayout,
  SearchableList,
  SegmentedControl,
  UnavailableScreen,
} from '../../components/common';
import { BulkReviewButton } from '../../components/memberships/BulkReviewButton';
import { MemberCard } from '../../components/memberships/MemberCard';
import { MemberSelectionBar } from '../../components/memberships/MemberSelectionBar';
import { MemberSheet } from '../../components/memberships/MemberSheet';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useMembers, useMemberTotals } from '../../hooks/memberships/useMembers';
import { useMemberSelection } from '../../hooks/memberships/useMemberSelection';
import { useRefreshMemberships } from '../../hooks/memberships/useRefreshMemberships';
import { useOpenMember } from '../../hooks/memberships/useOpenMember';
import type { Member } from '../../types/memberships';
import type { ScreenProps } from '../../types/navigation';
import { canInvite, isStaff } from '../../utils/memberships/memberships';

export function MembersScreen({ route, navigation }: ScreenProps<'Members'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const user = useCurrentUser();
  const { limits } = useServerConfig();
  const [status, setStatus] = useState<'pending' | 'active'>('pending');
  const searchText = useSearchText();
  const { search } = searchText;
  // The largest page lets one bulk approval cover several classes.
  const membersQuery = useMembers({ section, status, search, limit: limits.pageMaxSize });
  const { data: totals } = useMemberTotals(section);
  const [openMember, setOpenMember] = useOpenMember(membersQuery.data);
  const selection = useMemberSelection(membersQuery.data ?? []);
  const { selectedMembers } = selection;
  const refreshMemberships = useRefreshMemberships();

  if (!isStaff(user, section)) {
    return <UnavailableScreen title={t('members.title')} />;
  }

  const inviteAction = {
    label: t('members.invite'),
    onPress: () => navigation.navigate('NewInvitation', { section }),
  };
  const tabs = (['pending', 'active'] as const).map(value => ({
    value,
    label: t(`members.${value}Tab`, { total: totals?.[`${value}Count`] ?? '' }).trim(),
  }));

  function renderMember(member: Member): ReactElement {
    const checkbox = {
      isSelected: selectedMembers.includes(member),
      onToggle: () => selection.toggleMember(member),
    };
    return (
      <MemberCard
        member={member}
        selection={member.canReview ? checkbox : undefined}
        onPress={() => setOpenMember(member)}
      />
    );
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('members.title')} subtitle={t(`sections.${section}`)}>
          <SegmentedControl
            label={t('members.filterByStatus')}
            options={tabs}
            value={status}
            onChange={setStatus}
          />
        </ScreenHeader>
      }
      footer={
        selectedMembers.length > 0 && (
          <ButtonRow>
            <BulkReviewButton action="reject" members={selectedMembers} />
            <BulkReviewButton action="approve" members={selectedMembers} />
          </ButtonRow>
        )
      }
      isScrollable={false}
    >
      <SearchableList
        key={status}
        query={membersQuery}
        onRefresh={refreshMemberships}
        searchText={searchText}
        searchPlaceholder={t('members.search')}
        header={
          selection.selectableMembers.length > 0 && (
            <MemberSelectionBar selection={selection} hasNextPage={membersQuery.hasNextPage} />
          )
        }
        renderItem={renderMember}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t(`members.empty.${status}.title`)}
            message={t(`members.empty.${status}.message`)}
            action={canInvite(user, section) ? inviteAction : undefined}
          />
        }
      />
      {openMember && <MemberSheet member={openMember} onDismiss={() => setOpenMember(null)} />}
    </ScreenLayout>
  );
}
