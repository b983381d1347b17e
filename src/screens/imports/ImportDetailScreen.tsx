import { useTranslation } from 'react-i18next';
import {
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { FormatQuestionCard } from '../../components/imports/FormatQuestionCard';
import { ImportOutcome } from '../../components/imports/ImportOutcome';
import { ImportPreview } from '../../components/imports/ImportPreview';
import { useChooseImportFormats } from '../../hooks/imports/useImportMutations';
import { useImport } from '../../hooks/imports/useImports';
import type { ScreenProps } from '../../navigation/types';
import { getImportSubject } from '../../utils/imports/imports';
import { ImportActions } from './ImportActions';

export function ImportDetailScreen({
  route,
  navigation,
}: ScreenProps<'ImportDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { importId } = route.params;
  const importQuery = useImport(importId);
  const chooseFormats = useChooseImportFormats(importId);

  if (!importQuery.data) {
    return <ScreenFallback title={t('imports.title')} query={importQuery} />;
  }
  const importDetail = importQuery.data;
  const { status, fileName, questions, report } = importDetail;

  /** Returns to the list that opened the Import screen. A deep link has no Import screen below it. */
  function closeImport(): void {
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.pop(previousRoute?.name === 'Import' ? 2 : 1);
  }

  return (
    <ScreenLayout
      key={importId}
      header={
        <ScreenHeader
          title={t(`imports.subjects.${getImportSubject(importDetail)}.title`)}
          subtitle={fileName}
        />
      }
      footer={
        <ImportActions
          importDetail={importDetail}
          isPreviewUpdating={chooseFormats.isPending}
          onReplace={newImportId => navigation.setParams({ importId: newImportId })}
          onClose={closeImport}
        />
      }
      onRefresh={importQuery.refetch}
    >
      <StaleDataBanner query={importQuery} />
      {status === 'draft' &&
        questions.map(question => (
          <FormatQuestionCard
            key={question.name}
            question={question}
            isDisabled={chooseFormats.isPending}
            onAnswer={format => chooseFormats.mutate({ [question.name]: format })}
          />
        ))}
      {report && status === 'draft' && (
        <ImportPreview importDetail={importDetail} report={report} />
      )}
      {report && status !== 'draft' && (
        <ImportOutcome importDetail={importDetail} report={report} />
      )}
    </ScreenLayout>
  );
}
