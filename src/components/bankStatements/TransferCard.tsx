import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import {
  useRecordTransfer,
  useReopenTransfer,
  useSkipTransfer,
} from '../../hooks/bankStatements/useBankTransfers';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { BankTransfer } from '../../types/bankStatements';
import {
  describeOutcome,
  findSuggestedAssignment,
  isLikelyDuplicate,
} from '../../utils/bankStatements/transfers';
import { Badge, Card, Divider, ListRow, Touchable } from '../common';
import { RowButton } from './RowButton';
import { TransferHeading } from './TransferHeading';
import { TransferSheet } from './TransferSheet';

type TransferCardProps = { transfer: BankTransfer };

/** Offers the likeliest action. The heading opens a sheet with the details and every other one. */
export function TransferCard({ transfer }: TransferCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const recordTransfer = useRecordTransfer(transfer.id, { showsErrorToast: true });
  const skipTransfer = useSkipTransfer();
  const reopenTransfer = useReopenTransfer();
  const assignment = findSuggestedAssignment(transfer);
  const isInReview = transfer.status === 'review';
  const openSheet = (): void => setIsSheetOpen(true);
  const actions = {
    onAccept: assignment && (() => recordTransfer.mutate(assignment)),
    onChoose: () => navigation.navigate('AssignTransfer', { transferId: transfer.id }),
    onSkip: () => skipTransfer.mutate(transfer.id),
    onReopen: () => reopenTransfer.mutate(transfer.id),
  };

  function renderAction(): ReactNode {
    if (transfer.status === 'recorded') {
      return <Badge tone="success" label={t('bankTransfers.statuses.recorded')} />;
    }
    if (!isInReview) {
      return null;
    }
    const props = {
      subject: transfer.payerName ?? transfer.text,
      isLoading: recordTransfer.isPending || skipTransfer.isPending,
    };
    if (isLikelyDuplicate(transfer)) {
      return <RowButton {...props} label={t('bankTransfers.skip')} onPress={actions.onSkip} />;
    }
    if (transfer.flag === 'reversal') {
      return <RowButton {...props} label={t('bankTransfers.check')} onPress={openSheet} />;
    }
    return actions.onAccept ? (
      <RowButton {...props} label={t('bankTransfers.accept')} onPress={actions.onAccept} />
    ) : (
      <RowButton {...props} label={t('bankTransfers.choose')} onPress={actions.onChoose} />
    );
  }

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={t('bankTransfers.openHint')}
        onPress={openSheet}
        style={styles.heading}
      >
        <TransferHeading transfer={transfer} isClamped />
      </Touchable>
      <Divider />
      <ListRow
        {...describeOutcome(transfer, calendar)}
        titleVariant="label"
        titleColor={isInReview && transfer.flag ? 'warning' : 'text'}
        trailing={renderAction()}
      />
      {isSheetOpen && (
        <TransferSheet transfer={transfer} {...actions} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: { justifyContent: 'center' },
});
