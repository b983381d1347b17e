import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Contact from 'lucide-react-native/icons/contact';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { BankTransfer } from '../../types/bankStatements';
import { formatTargets } from '../../utils/bankStatements/transfers';
import { formatReference } from '../../utils/billing/transfers';
import { getAccountKind } from '../../utils/memberships/memberships';
import { formatAmount, isPositiveAmount } from '../../utils/money';
import { DetailRow, Divider, MenuSheet, type MenuItem } from '../common';

type TransferSheetProps = {
  transfer: BankTransfer;
  /** Undefined without a suggestion. */
  onAccept: (() => void) | undefined;
  onChoose: () => void;
  onSkip: () => void;
  onReopen: () => void;
  onDismiss: () => void;
};

export function TransferSheet({
  transfer,
  onAccept,
  onChoose,
  onSkip,
  onReopen,
  onDismiss,
}: TransferSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { section, status, amount, flag, payerIban, paymentId } = transfer;
  const [target] = transfer.targets;

  const items: MenuItem[] = [];
  if (onAccept) {
    items.push({
      icon: Check,
      tone: 'success',
      title: t(flag ? 'bankTransfers.recordAnyway' : 'bankTransfers.accept'),
      subtitle: formatTargets(transfer),
      onPress: onAccept,
    });
  }
  if (status !== 'recorded' && isPositiveAmount(amount)) {
    const title = t(`bankTransfers.${getAccountKind(section)}.choose`);
    items.push({ icon: Contact, title, onPress: onChoose });
  }
  if (target) {
    const accountId = target.billingAccountId;
    items.push({
      icon: ScrollText,
      title: t('bankTransfers.openAccount'),
      subtitle: target.billingAccountName,
      onPress: () => navigation.navigate('Statement', { accountId }),
    });
    if (paymentId) {
      items.push({
        icon: Undo2,
        tone: 'danger',
        title: t('collection.paymentReversal.title'),
        subtitle: t('bankTransfers.reverseHint'),
        onPress: () => navigation.navigate('ReversePayment', { accountId, paymentId }),
      });
    }
  }
  if (status === 'skipped') {
    items.push({ icon: RotateCcw, title: t('bankTransfers.reopen'), onPress: onReopen });
  } else if (status !== 'recorded') {
    items.push({
      icon: CircleSlash,
      tone: 'neutral',
      title: t('bankTransfers.skipTransfer'),
      subtitle: t('bankTransfers.skipHint'),
      onPress: onSkip,
    });
  }

  return (
    <MenuSheet title={t('bankTransfers.transfer')} items={items} onDismiss={onDismiss}>
      <DetailRow label={t('bankTransfers.payerName')} value={transfer.payerName} />
      <DetailRow label={t('bankTransfers.amount')} value={formatAmount(amount, currency)} />
      <DetailRow
        label={t('bankTransfers.bookedOn')}
        value={calendar.formatDate(transfer.bookedOn)}
      />
      <DetailRow
        label={t('bankTransfers.payerIban')}
        value={payerIban && formatReference(payerIban)}
      />
      <DetailRow label={t('bankTransfers.text')} value={transfer.text || null} />
      <Divider />
    </MenuSheet>
  );
}
