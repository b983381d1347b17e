import { useTranslation } from 'react-i18next';
import type { ImportTarget } from '../../types/imports';
import { createFieldDescriber } from '../../utils/imports/imports';
import { Badge, Card, ListRow } from '../common';

const FIELDS = {
  accounts: ['externalId', 'name', 'className', 'emails'],
  invoices: ['externalId', 'title', 'dueDate', 'price', 'item', 'quantity'],
};
const REQUIRED_FIELDS = ['externalId', 'name', 'title', 'dueDate', 'price'];

type ColumnGuideCardProps = { target: ImportTarget };

export function ColumnGuideCard({ target }: ColumnGuideCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const describeField = createFieldDescriber(target);
  const fields = target.kind === 'invoices' ? FIELDS.invoices : FIELDS.accounts;

  return (
    <Card title={t('imports.columnsTitle')}>
      {fields
        .filter(field => field !== 'className' || target.section === 'school')
        .map(field => (
          <ListRow
            key={field}
            title={describeField(field).label}
            titleVariant="label"
            subtitle={describeField(field).hint}
            trailing={
              REQUIRED_FIELDS.includes(field) && <Badge tone="info" label={t('imports.required')} />
            }
          />
        ))}
    </Card>
  );
}
