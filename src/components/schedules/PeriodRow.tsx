import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { InvoiceBatch } from '../../types/billing';
import type { SchedulePeriod } from '../../types/schedules';
import type { Tone } from '../../types/theme';
import { subtractAmount } from '../../utils/money';
import { Amount, IconTile, ListRow, Touchable } from '../common';

/** Divides the status "issued" by what has become of the invoices. */
type PeriodState = SchedulePeriod['status'] | 'paid' | 'cancelled';

const STATE_APPEARANCE: Record<PeriodState, { icon: LucideIcon; tone: Tone }> = {
  planned: { icon: Circle, tone: 'neutral' },
  issuing: { icon: Send, tone: 'info' },
  failed: { icon: TriangleAlert, tone: 'danger' },
  skipped: { icon: Minus, tone: 'neutral' },
  issued: { icon: Clock, tone: 'warning' },
  paid: { icon: Check, tone: 'success' },
  cancelled: { icon: Minus, tone: 'neutral' },
};

function getState({ status }: SchedulePeriod, batch: InvoiceBatch | undefined): PeriodState {
  if (!batch || batch.unpaidCount > 0) {
    return status;
  }
  return batch.paidCount > 0 ? 'paid' : 'cancelled';
}

type PeriodRowProps = {
  name: string;
  period: SchedulePeriod;
  /** Undefined until the period is issued. */
  batch: InvoiceBatch | undefined;
  onPress: () => void;
};

export function PeriodRow({ name, period, batch, onPress }: PeriodRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const state = getState(period, batch);
  const { paidCount = 0, unpaidCount = 0 } = batch ?? {};

  return (
    <Touchable disabled={state === 'skipped'} onPress={() => onPress()} style={styles.row}>
      <ListRow
        leading={<IconTile {...STATE_APPEARANCE[state]} size="small" />}
        title={name}
        titleVariant="label"
        subtitle={t(`schedules.periods.${state}`, {
          date: calendar.formatShortDate(period.dueDate),
          paidCount,
          payableCount: paidCount + unpaidCount,
        })}
        trailing={
          batch && (
            <Amount
              amount={subtractAmount(batch.totalAmount, batch.voidAmount)}
              currency={currency}
              variant="label"
            />
          )
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingVertical: spacing.xs },
});
