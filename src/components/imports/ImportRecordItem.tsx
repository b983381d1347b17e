import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { ImportRecord } from '../../types/imports';
import { formatChange } from '../../utils/imports/imports';
import { joinDetails } from '../../utils/text';
import { Amount, AppText, ListRow } from '../common';

type ImportRecordItemProps = { record: ImportRecord };

export function ImportRecordItem({ record }: ImportRecordItemProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { rowNumber, accountName, details, dueDate, amount, changes = [] } = record;
  const dueText = dueDate && t('imports.due', { date: calendar.formatDate(dueDate) });
  const unchangedDetails = details.filter(
    text => !changes.some(change => change.newValue === text),
  );

  return (
    <View style={styles.item}>
      <ListRow
        title={accountName}
        titleVariant="label"
        subtitle={joinDetails(...unchangedDetails, dueText)}
        trailing={
          <>
            {amount !== undefined && <Amount amount={amount} currency={currency} variant="label" />}
            <AppText variant="caption" color="mutedText">
              {t('imports.rowPosition', { rowNumber })}
            </AppText>
          </>
        }
      />
      {changes.map((change, index) => (
        <AppText
          key={index}
          variant="captionMedium"
          color={change.newValue === null ? 'danger' : 'info'}
        >
          {formatChange(change)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs },
});
