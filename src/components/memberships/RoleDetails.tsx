import { useTranslation } from 'react-i18next';
import type { Invitation, Member } from '../../types/memberships';
import { getRoleName } from '../../utils/memberships/members';
import { getAccountKind } from '../../utils/memberships/memberships';
import { joinDetails } from '../../utils/text';
import { DetailRow } from '../common';

type RoleDetailsProps = { assignment: Invitation | Member };

/** The rows that name a role and its billing account. */
export function RoleDetails({ assignment }: RoleDetailsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { section, billingAccountName, className } = assignment;
  return (
    <>
      <DetailRow label={t('members.role')} value={getRoleName(assignment)} />
      <DetailRow
        label={t(`accounts.${getAccountKind(section)}.label`)}
        value={billingAccountName && joinDetails(billingAccountName, className)}
      />
    </>
  );
}
