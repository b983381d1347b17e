import Mail from 'lucide-react-native/icons/mail';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { Invitation } from '../../types/memberships';
import { describeRole } from '../../utils/memberships/members';
import { Card, IconTile, ListRow } from '../common';

type InvitationCardProps = { invitation: Invitation; onPress: () => void };

export function InvitationCard({ invitation, onPress }: InvitationCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const recipient = invitation.email ?? t('invitations.notEmailed');
  const expiry = t('invitations.expires', { date: calendar.formatShortDate(invitation.expiresAt) });

  return (
    <Card onPress={onPress}>
      <ListRow
        isClamped
        leading={<IconTile icon={invitation.email ? Mail : Ticket} tone="office" />}
        title={describeRole(invitation)}
        subtitle={`${expiry}\n${recipient}`}
      />
    </Card>
  );
}
