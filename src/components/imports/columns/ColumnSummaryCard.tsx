import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { ColumnMapping, FieldDescriber } from '../../../types/imports';
import {
  findColumns,
  formatColumnNames,
  formatSamples,
  listAssignedLetters,
} from '../../../utils/imports/columns';
import { AppText, Button, Card, ListRow } from '../../common';

type ColumnSummaryCardProps = {
  mapping: ColumnMapping;
  describeField: FieldDescriber;
  onEdit: () => void;
};

export function ColumnSummaryCard({
  mapping,
  describeField,
  onEdit,
}: ColumnSummaryCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const rows = mapping.fields
    .map(({ name }) => ({
      name,
      columns: findColumns(mapping, listAssignedLetters(mapping, name)),
    }))
    .filter(({ columns }) => columns.length > 0);

  return (
    <Card title={t('columns.title')}>
      {rows.map(({ name, columns }) => (
        <ListRow
          key={name}
          isClamped
          title={describeField(name).label}
          titleVariant="label"
          subtitle={formatSamples(columns)}
          trailing={
            <AppText variant="captionMedium" align="right">
              {t('columns.source', { names: formatColumnNames(columns) })}
            </AppText>
          }
        />
      ))}
      <Button variant="secondary" icon={Pencil} label={t('columns.edit')} onPress={onEdit} />
    </Card>
  );
}
