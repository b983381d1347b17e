import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { Member } from '../../types/memberships';
import { needsIdentityCheck } from '../../utils/memberships/members';
import { Banner, DetailRow, Divider } from '../common';
import { MemberBillingAccess } from './MemberBillingAccess';
import { RoleDetails } from './RoleDetails';

type MemberDetailsProps = { member: Member };

export function MemberDetails({ member }: MemberDetailsProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const user = useCurrentUser();

  function getRestrictionMessage(): string {
    if (member.userId === user.id) {
      return t('members.cannotReviewOwn');
    }
    return t(member.role === 'manager' ? 'members.adminReviews' : 'members.managerReviews');
  }

  return (
    <>
      {member.status === 'pending' && !member.canReview && (
        <Banner icon={Info} tone="neutral" message={getRestrictionMessage()} />
      )}
      {member.canReview && needsIdentityCheck(member) && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t('members.checkIdentity')}
          message={t(
            member.invitedEmail ? 'members.otherAddressMessage' : 'members.sharedCodeMessage',
          )}
        />
      )}
      <DetailRow label={t('members.name')} value={member.displayName} />
      <RoleDetails assignment={member} />
      <DetailRow label={t('members.email')} value={member.email} />
      <DetailRow label={t('members.phone')} value={member.phone} />
      {member.billingAccountId && <MemberBillingAccess member={member} />}
      <Divider />
      <DetailRow label={t('members.invitedEmail')} value={member.invitedEmail} />
      <DetailRow label={t('members.requested')} value={calendar.formatDateTime(member.createdAt)} />
      <DetailRow label={t('members.approvedBy')} value={member.approverName} />
      <DetailRow
        label={t('members.approvedAt')}
        value={member.approvedAt && calendar.formatDateTime(member.approvedAt)}
      />
    </>
  );
}
