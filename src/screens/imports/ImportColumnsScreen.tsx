import { useTranslation } from 'react-i18next';
import { ScreenFallback, UnavailableScreen } from '../../components/common';
import { ImportColumnsForm } from '../../components/imports/ImportColumnsForm';
import { useImport } from '../../hooks/imports/useImports';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';

export function ImportColumnsScreen({
  route,
  navigation,
}: ScreenProps<'ImportColumns'>): React.JSX.Element {
  const { t } = useTranslation();
  const importQuery = useImport(route.params.importId);

  if (!importQuery.data) {
    return <ScreenFallback title={t('columns.screenTitle')} query={importQuery} />;
  }
  const importDetail = importQuery.data;
  if (importDetail.status !== 'draft' || !importDetail.mapping) {
    return <UnavailableScreen title={t('columns.screenTitle')} />;
  }
  return (
    <ImportColumnsForm
      importDetail={importDetail}
      mapping={importDetail.mapping}
      onSaved={() => closeScreen(navigation)}
    />
  );
}
