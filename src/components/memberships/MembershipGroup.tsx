import { useTranslation } from 'react-i18next';
import { SECTION_APPEARANCE } from '../../config/sections';
import type { Membership } from '../../types/api';
import type { Tone } from '../../types/theme';
import { getRoleName, getScopeName } from '../../utils/memberships/members';
import { joinDetails } from '../../utils/text';
import { Badge, Card, IconTile, ListRow, Overline } from '../common';

const STATUS_TONES: Record<Membership['status'] | 'rejected', Tone> = {
  pending: 'warning',
  active: 'success',
  rejected: 'danger',
  revoked: 'neutral',
};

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
  const { section, billingAccountName, className } = membership;
  const status = membership.isRejected ? 'rejected' : membership.status;
  const sectionName = t(`sections.${section}`);

  return (
    <Card>
      <ListRow
        leading={<IconTile {...SECTION_APPEARANCE[section]} />}
        title={getScopeName(membership)}
        subtitle={joinDetails(
          billingAccountName && sectionName,
          className,
          getRoleName(membership),
        )}
        trailing={<Badge label={t(`memberships.status.${status}`)} tone={STATUS_TONES[status]} />}
      />
    </Card>
  );
}
