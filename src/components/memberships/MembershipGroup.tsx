import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SECTION_APPEARANCE } from '../../config/sections';
import type { Membership } from '../../types/api';
import type { Tone } from '../../types/theme';
import { getRoleName, getScopeName } from '../../utils/memberships/members';
import { isBillingHidden } from '../../utils/memberships/memberships';
import { joinDetails } from '../../utils/text';
import { AppText, Badge, Card, IconTile, ListRow, Overline } from '../common';

const STATUS_TONES: Record<Membership['status'] | 'archived' | 'rejected', Tone> = {
  pending: 'warning',
  active: 'success',
  archived: 'neutral',
  rejected: 'danger',
  revoked: 'neutral',
};

function getDisplayStatus(membership: Membership): keyof typeof STATUS_TONES {
  if (membership.isAccountArchived) {
    return 'archived';
  }
  return membership.isRejected ? 'rejected' : membership.status;
}

type MembershipGroupProps = { title: string; memberships: Membership[] };

/** The user's own memberships under a heading. An empty group is omitted. */
export function MembershipGroup({ title, memberships }: MembershipGroupProps): React.JSX.Element {
  return (
    <>
      {memberships.length > 0 && <Overline>{title}</Overline>}
      {memberships.map(membership => (
        <MembershipCard key={membership.id} membership={membership} />
      ))}
    </>
  );
}

function MembershipCard({ membership }: { membership: Membership }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { section, billingAccountName, className, isAccountArchived } = membership;
  const status = getDisplayStatus(membership);
  const hasOnlyBilling = isAccountArchived && !isBillingHidden(membership);
  const sectionName = t(`sections.${section}`);

  return (
    <Card
      onPress={hasOnlyBilling ? () => navigation.navigate('SectionHub', { section }) : undefined}
    >
      <ListRow
        leading={<IconTile {...SECTION_APPEARANCE[section]} />}
        title={getScopeName(membership)}
        subtitle={joinDetails(
          billingAccountName && sectionName,
          className,
          getRoleName(membership),
          isBillingHidden(membership) ? t('billingAccess.hidden') : null,
        )}
        trailing={<Badge label={t(`memberships.status.${status}`)} tone={STATUS_TONES[status]} />}
      />
      {hasOnlyBilling && (
        <AppText variant="label" color="link">
          {t('leavers.openBilling')}
        </AppText>
      )}
    </Card>
  );
}
