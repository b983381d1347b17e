import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useSetBillingAccess } from '../../hooks/memberships/useMembers';
import type { Member } from '../../types/memberships';
import { getErrorMessage } from '../../utils/errorMessages';
import { isBillingHidden, isManager } from '../../utils/memberships/memberships';
import { Banner, DetailRow, Divider } from '../common';
import { BillingAccessSwitch } from './BillingAccessSwitch';

type MemberBillingAccessProps = { member: Member };

/** A manager can change it, and staff only see it. */
export function MemberBillingAccess({ member }: MemberBillingAccessProps): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { mutate, isPending, variables, error } = useSetBillingAccess(member.id);
  const isOn = isPending ? variables : !isBillingHidden(member);

  if (!isManager(user, member.section)) {
    return (
      <DetailRow
        label={t('billingAccess.title')}
        value={t(isOn ? 'billingAccess.on' : 'billingAccess.off')}
      />
    );
  }
  return (
    <>
      <Divider />
      <BillingAccessSwitch section={member.section} isOn={isOn} onChange={value => mutate(value)} />
      {error && <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}
