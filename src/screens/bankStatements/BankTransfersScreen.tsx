import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { TransferList } from '../../components/bankStatements/TransferList';
import { EmptyState, ScreenHeader, ScreenLayout, UnavailableScreen } from '../../components/common';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { ScreenProps } from '../../types/navigation';
import { isManager } from '../../utils/memberships/memberships';

/** Lists the transfers to check, from all of a section's statements. */
export function BankTransfersScreen({ route }: ScreenProps<'BankTransfers'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { section } = route.params;
  const title = t('bankTransfers.title');

  if (!isManager(user, section)) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <ScreenLayout
      header={<ScreenHeader title={title} subtitle={t(`sections.${section}`)} />}
      isScrollable={false}
    >
      <TransferList
        filter={{ section, status: 'review' }}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('bankTransfers.emptyTitle')}
            message={t('bankTransfers.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
