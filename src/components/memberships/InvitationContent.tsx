import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { Invitation } from '../../types/memberships';
import { isBillingHidden } from '../../utils/memberships/memberships';
import { AppText, Banner, Card, DetailRow, StatusCard, SummaryCard } from '../common';
import { RoleDetails } from './RoleDetails';

const CLOSED_APPEARANCE = {
  used: { icon: Check, tone: 'success' },
  withdrawn: { icon: Ban, tone: 'neutral' },
  expired: { icon: Clock, tone: 'neutral' },
} as const;

type InvitationContentProps = { invitation: Invitation };

export function InvitationContent({ invitation }: InvitationContentProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { status, code, email, inviterName, createdAt, expiresAt } = invitation;

  return (
    <>
      {status === 'open' ? (
        <SummaryCard
          title={t('memberships.codeLabel')}
          caption={t('invitations.validity', { date: calendar.formatDate(expiresAt) })}
        >
          <AppText
            selectable
            variant="display"
            color="onPrimary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {code}
          </AppText>
        </SummaryCard>
      ) : (
        <StatusCard {...CLOSED_APPEARANCE[status]}>
          <AppText role="heading" variant="heading" align="center">
            {t(`invitations.closed.${status}.title`)}
          </AppText>
          <AppText variant="caption" color="mutedText" align="center">
            {t(`invitations.closed.${status}.message`)}
          </AppText>
        </StatusCard>
      )}
      <Card>
        <RoleDetails assignment={invitation} />
        {isBillingHidden(invitation) && (
          <DetailRow label={t('billingAccess.title')} value={t('billingAccess.off')} />
        )}
        <DetailRow label={t('invitations.sentTo')} value={email} />
        <DetailRow label={t('invitations.createdBy')} value={inviterName} />
        <DetailRow label={t('invitations.createdAt')} value={calendar.formatDateTime(createdAt)} />
      </Card>
      {status === 'open' && <Banner icon={Info} tone="info" message={t('invitations.nextStep')} />}
    </>
  );
}
