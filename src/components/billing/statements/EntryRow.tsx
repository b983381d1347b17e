import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileMinus from 'lucide-react-native/icons/file-minus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../config/theme';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { AccountEntry } from '../../../types/statements';
import type { Tone } from '../../../types/theme';
import { Amount, Icon, IconTile, ListRow, Touchable } from '../../common';

const ENTRY_APPEARANCE: Record<AccountEntry['kind'], { icon: LucideIcon; tone: Tone }> = {
  invoice: { icon: ReceiptText, tone: 'neutral' },
  void: { icon: Ban, tone: 'neutral' },
  credit_note: { icon: FileMinus, tone: 'warning' },
  payment: { icon: Check, tone: 'success' },
  payment_reversal: { icon: X, tone: 'danger' },
  refund: { icon: Undo2, tone: 'info' },
  refund_reversal: { icon: X, tone: 'danger' },
};

type EntryRowProps = {
  kind: AccountEntry['kind'];
  title: string;
  subtitle: string;
  amount: string;
  /** Adds a chevron, and tells screen readers what `onPress` opens. */
  linkHint?: string;
  onPress?: () => void;
};

/** One movement of money, on a statement or on an invoice. */
export function EntryRow({
  kind,
  title,
  subtitle,
  amount,
  linkHint,
  onPress,
}: EntryRowProps): React.JSX.Element {
  const { currency } = useServerConfig();
  const row = (
    <ListRow
      leading={<IconTile {...ENTRY_APPEARANCE[kind]} size="small" />}
      title={title}
      titleVariant="label"
      subtitle={subtitle}
      isClamped={onPress !== undefined}
      trailing={
        <View style={styles.trailing}>
          <Amount amount={amount} currency={currency} variant="label" />
          {linkHint !== undefined && <Icon icon={ChevronRight} color="mutedText" size={18} />}
        </View>
      }
    />
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {row}
      </View>
    );
  }
  return (
    <Touchable accessibilityHint={linkHint} onPress={() => onPress()} style={styles.row}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
