import { useTranslation } from 'react-i18next';
import {
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { ColumnSummaryCard } from '../../components/imports/columns/ColumnSummaryCard';
import { FormatQuestionCard } from '../../components/imports/FormatQuestionCard';
import { ImportActions } from '../../components/imports/ImportActions';
import { ImportColumnsForm } from '../../components/imports/ImportColumnsForm';
import { ImportOutcome } from '../../components/imports/ImportOutcome';
import { ImportPreview } from '../../components/imports/ImportPreview';
import {
  useAnswerImportDecision,
  useChooseImportFormats,
} from '../../hooks/imports/useImportMutations';
import { useImport } from '../../hooks/imports/useImports';
import type { ScreenProps } from '../../types/navigation';
import { createFieldDescriber, getImportSubject } from '../../utils/imports/imports';

export function ImportDetailScreen({
  route,
  navigation,
}: ScreenProps<'ImportDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { importId } = route.params;
  const importQuery = useImport(importId);
  const chooseFormats = useChooseImportFormats(importId);
  const answerDecision = useAnswerImportDecision(importId);

  if (!importQuery.data) {
    return <ScreenFallback title={t('imports.title')} query={importQuery} />;
  }
  const importDetail = importQuery.data;
  const { status, fileName, mapping, questions, report } = importDetail;
  if (mapping?.isConfirmed === false) {
    return <ImportColumnsForm importDetail={importDetail} mapping={mapping} />;
  }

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
          isPreviewUpdating={chooseFormats.isPending || answerDecision.isPending}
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
        <ImportPreview
          importDetail={importDetail}
          report={report}
          onAnswer={answerDecision.mutate}
        />
      )}
      {mapping && status === 'draft' && (
        <ColumnSummaryCard
          mapping={mapping}
          describeField={createFieldDescriber(importDetail)}
          onEdit={() => navigation.navigate('ImportColumns', { importId })}
        />
      )}
      {report && status !== 'draft' && (
        <ImportOutcome importDetail={importDetail} report={report} />
      )}
    </ScreenLayout>
  );
}
