import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { ImportRecord } from '../../types/imports';
import { joinDetails } from '../../utils/text';
import { Amount, AppText, ListRow } from '../common';

type ImportRecordItemProps = { record: ImportRecord };

export function ImportRecordItem({ record }: ImportRecordItemProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { rowNumber, accountName, previousName, details, dueDate, amount } = record;
  const dueText = dueDate && t('imports.due', { date: calendar.formatDate(dueDate) });

  return (
    <ListRow
      title={previousName ? t('imports.renamed', { accountName, previousName }) : accountName}
      titleVariant="label"
      subtitle={joinDetails(...details, dueText)}
      trailing={
        <>
          {amount !== undefined && <Amount amount={amount} currency={currency} variant="label" />}
          <AppText variant="caption" color="mutedText">
            {t('imports.rowPosition', { rowNumber })}
          </AppText>
        </>
      }
    />
  );
}
