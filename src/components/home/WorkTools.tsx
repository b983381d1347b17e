import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useJobs } from '../../hooks/requests/useWorkLists';
import type { User } from '../../types/api';
import { getActiveMemberships } from '../../utils/memberships/memberships';
import { AppText, MenuCard, type MenuItem } from '../common';

type WorkToolsProps = { user: User };

/** An executor always has these tools. Staff have My jobs while work is assigned to them. */
export function WorkTools({ user }: WorkToolsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roles = getActiveMemberships(user).map(({ role }) => role);
  const isExecutor = roles.includes('executor');
  const isStaff = roles.includes('staff') || roles.includes('manager');
  const jobsQuery = useJobs({ status: 'open' }, { isEnabled: isStaff && !isExecutor });

  if (!isExecutor && !jobsQuery.data?.length) {
    return null;
  }
  const jobsItem: MenuItem = {
    icon: ClipboardCheck,
    title: t('home.myJobs'),
    subtitle: t('home.myJobsHint'),
    onPress: () => navigation.navigate('MyJobs'),
  };
  const gateItem: MenuItem = {
    icon: ShieldCheck,
    tone: 'success',
    title: t('staff.tools.PassCheck.title'),
    subtitle: t('staff.tools.PassCheck.hint'),
    onPress: () => navigation.navigate('PassCheck', {}),
  };
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('home.work')}
      </AppText>
      <MenuCard items={isExecutor ? [jobsItem, gateItem] : [jobsItem]} />
    </>
  );
}
