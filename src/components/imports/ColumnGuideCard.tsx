import { useTranslation } from 'react-i18next';
import type { ImportTarget } from '../../types/imports';
import { Badge, Card, ListRow } from '../common';

const COLUMNS = {
  accounts: [
    { name: 'newId', isRequired: true },
    { name: 'name', isRequired: true },
    { name: 'className', isRequired: false },
    { name: 'emails', isRequired: false },
  ],
  invoices: [
    { name: 'existingId', isRequired: true },
    { name: 'title', isRequired: true },
    { name: 'dueDate', isRequired: true },
    { name: 'price', isRequired: true },
    { name: 'item', isRequired: false },
  ],
} as const;

type ColumnGuideCardProps = { target: ImportTarget };

export function ColumnGuideCard({ target }: ColumnGuideCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { section, kind } = target;
  const columns = kind === 'invoices' ? COLUMNS.invoices : COLUMNS.accounts;
  const idHeader = t('imports.idHeader', { context: section });
  const emailHeader = t('imports.emailHeader', { context: section });

  return (
    <Card title={t('imports.columnsTitle')}>
      {columns
        .filter(({ name }) => name !== 'className' || section === 'school')
        .map(({ name, isRequired }) => (
          <ListRow
            key={name}
            title={t(`imports.columns.${name}.header`, { idHeader, emailHeader })}
            titleVariant="label"
            subtitle={t(`imports.columns.${name}.hint`)}
            trailing={isRequired && <Badge tone="info" label={t('imports.required')} />}
          />
        ))}
    </Card>
  );
}
