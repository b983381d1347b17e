import { useTranslation } from 'react-i18next';
import { useChooseImportColumns } from '../../hooks/imports/useImportMutations';
import type { ColumnMapping, ImportDetail } from '../../types/imports';
import { createFieldDescriber } from '../../utils/imports/imports';
import { ScreenHeader } from '../common';
import { ColumnMappingForm } from './columns/ColumnMappingForm';

type ImportColumnsFormProps = {
  importDetail: ImportDetail;
  mapping: ColumnMapping;
  onSaved?: () => void;
};

export function ImportColumnsForm({
  importDetail,
  mapping,
  onSaved,
}: ImportColumnsFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const chooseColumns = useChooseImportColumns(importDetail.id);

  return (
    <ColumnMappingForm
      key={importDetail.id}
      header={<ScreenHeader title={t('columns.screenTitle')} subtitle={importDetail.fileName} />}
      mapping={mapping}
      describeField={createFieldDescriber(importDetail)}
      onSubmit={choice => chooseColumns.mutateAsync(choice).then(onSaved)}
    />
  );
}
