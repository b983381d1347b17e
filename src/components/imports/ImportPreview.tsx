import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import type {
  ImportDecisionAnswer,
  ImportDecisionGroup,
  ImportDetail,
  ImportRecord,
  ImportReport,
} from '../../types/imports';
import { countExactDuplicates, hasChanges } from '../../utils/imports/imports';
import { Banner, Overline } from '../common';
import { DecisionGroupCard } from './DecisionGroupCard';
import { ExpandableListCard } from './ExpandableListCard';
import { ImportCountsCard } from './ImportCountsCard';
import { ImportRecordItem } from './ImportRecordItem';
import { ImportWarnings } from './ImportWarnings';
import { PreviewSummary } from './PreviewSummary';
import { RowErrorItem } from './RowErrorItem';

/** An answer to one of these can resolve a row error. */
const ERROR_DECISION_KINDS: ImportDecisionGroup['kind'][] = ['similar_account', 'omitted_email'];

type ImportPreviewProps = {
  importDetail: ImportDetail;
  report: ImportReport;
  onAnswer: (answer: ImportDecisionAnswer) => void;
};

function renderRecord(record: ImportRecord): React.JSX.Element {
  return <ImportRecordItem record={record} />;
}

export function ImportPreview({
  importDetail,
  report,
  onAnswer,
}: ImportPreviewProps): React.JSX.Element {
  const { t } = useTranslation();
  const { section, kind, omissions, decisionGroups = [] } = importDetail;
  const warnings = <ImportWarnings omissions={omissions} report={report} />;
  const exactDuplicateCount = countExactDuplicates(report);

  function renderDecisionGroup(group: ImportDecisionGroup): React.JSX.Element {
    return <DecisionGroupCard key={group.kind} group={group} onAnswer={onAnswer} />;
  }

  if (report.errorCount > 0) {
    const hasValidRows = hasChanges(report) || report.duplicateCount > 0;
    const errorGroups = decisionGroups.filter(group => ERROR_DECISION_KINDS.includes(group.kind));
    return (
      <>
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={t('imports.errorCount', { count: report.errorCount })}
          message={t(
            errorGroups.length > 0 ? 'imports.errorsWithDecisionsMessage' : 'imports.errorsMessage',
          )}
        />
        {errorGroups.map(renderDecisionGroup)}
        <ExpandableListCard
          title={t('imports.errorsTitle')}
          items={report.errors}
          totalCount={report.errorCount}
          renderItem={error => <RowErrorItem error={error} section={section} />}
        />
        {hasValidRows && (
          <>
            <Overline>{t('imports.validRows')}</Overline>
            <ImportCountsCard target={importDetail} report={report} />
          </>
        )}
        {warnings}
      </>
    );
  }
  return (
    <>
      <PreviewSummary
        target={importDetail}
        report={report}
        hasDecisions={decisionGroups.length > 0}
      />
      {decisionGroups.map(renderDecisionGroup)}
      {kind === 'accounts' && hasChanges(report) && (
        <ImportCountsCard target={importDetail} report={report} />
      )}
      {warnings}
      <ExpandableListCard
        title={t('imports.counts.updated')}
        items={report.records.filter(record => record.changes)}
        totalCount={report.updatedCount}
        renderItem={renderRecord}
      />
      <ExpandableListCard
        title={t(`imports.records.${kind}`)}
        items={report.records.filter(record => !record.changes)}
        totalCount={report.newCount}
        renderItem={renderRecord}
      />
      <ExpandableListCard
        title={t(`imports.duplicates.${kind}`)}
        items={report.duplicates.slice(0, exactDuplicateCount)}
        totalCount={exactDuplicateCount}
        renderItem={renderRecord}
      />
    </>
  );
}
