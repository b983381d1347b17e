import { useTranslation } from 'react-i18next';
import { ColumnMappingForm } from '../../components/columns/ColumnMappingForm';
import { ScreenHeader } from '../../components/common';
import { useChooseImportColumns } from '../../hooks/imports/useImportMutations';
import type { ColumnMapping } from '../../types/columns';
import type { ImportDetail } from '../../types/imports';
import { createFieldDescriber } from '../../utils/imports/imports';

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
