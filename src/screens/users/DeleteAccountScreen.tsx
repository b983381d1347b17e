import AtSign from 'lucide-react-native/icons/at-sign';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  ConfirmDialog,
  IconTile,
  ListRow,
  ScreenHeader,
  ScreenLayout,
} from '../../components/common';
import { ProfileCard } from '../../components/users/ProfileCard';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useHome } from '../../hooks/home/useHome';
import { useDeleteAccount } from '../../hooks/users/useDeleteAccount';
import { formatAmount } from '../../utils/money';
import { showToast } from '../../utils/toasts';

const EFFECTS = [
  { name: 'memberships', icon: IdCard, tone: 'danger' },
  { name: 'contacts', icon: AtSign, tone: 'danger' },
  { name: 'content', icon: MessageCircle, tone: 'danger' },
  { name: 'payments', icon: ReceiptText, tone: 'info' },
] as const;

export function DeleteAccountScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { currency } = useServerConfig();
  const totals = useHome().data?.invoiceTotals;
  const deleteAccount = useDeleteAccount();
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await deleteAccount.mutateAsync();
    showToast(t('settings.deletion.done'));
  });

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('settings.deleteAccount')} />}
      footer={
        <Button variant="destructive" label={t('settings.deletion.action')} onPress={openDialog} />
      }
    >
      {totals && totals.outstandingCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t('settings.deletion.unpaidTitle', {
            amount: formatAmount(totals.outstandingAmount, currency),
          })}
          message={t('settings.deletion.unpaidMessage')}
        />
      )}
      <ProfileCard user={user} />
      <Card title={t('settings.deletion.effectsTitle')}>
        {EFFECTS.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            leading={<IconTile {...appearance} />}
            title={t(`settings.deletion.effects.${name}.title`)}
            subtitle={t(`settings.deletion.effects.${name}.message`)}
          />
        ))}
      </Card>
      <ConfirmDialog
        {...dialogProps}
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
      />
    </ScreenLayout>
  );
}
