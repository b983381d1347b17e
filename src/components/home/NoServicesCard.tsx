import DoorOpen from 'lucide-react-native/icons/door-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import type { User } from '../../types/api';
import { Card, EmptyState, MenuCard } from '../common';

type NoServicesCardProps = {
  user: User;
  onOpenMemberships: () => void;
};

export function NoServicesCard({
  user,
  onOpenMemberships,
}: NoServicesCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const hasPendingMembership = user.memberships.some(({ status }) => status === 'pending');
  const hasLeft = user.memberships.some(({ isAccountArchived }) => isAccountArchived);

  if (hasLeft && !hasPendingMembership) {
    return (
      <MenuCard
        items={[
          {
            icon: DoorOpen,
            tone: 'neutral',
            title: t('leavers.home.title'),
            subtitle: t('leavers.home.message'),
            onPress: onOpenMemberships,
          },
        ]}
      />
    );
  }
  return (
    <Card>
      <EmptyState
        icon={LayoutGrid}
        title={t('home.noServicesTitle')}
        message={t(hasPendingMembership ? 'home.awaitingApproval' : 'home.noServicesMessage')}
        action={{
          label: t(hasPendingMembership ? 'home.viewMemberships' : 'home.enterInvitation'),
          onPress: onOpenMemberships,
        }}
      />
    </Card>
  );
}
