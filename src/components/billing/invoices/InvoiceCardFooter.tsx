import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { Invoice } from '../../../types/billing';
import { AppText } from '../../common';

type InvoiceCardFooterProps = { invoice: Invoice };

export function InvoiceCardFooter({ invoice }: InvoiceCardFooterProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="mutedText">
        {invoice.number}
      </AppText>
      <AppText variant="caption" color="mutedText">
        {t('collection.dueOn', { date: calendar.formatShortDate(invoice.dueDate) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: -spacing.xs,
  },
});
