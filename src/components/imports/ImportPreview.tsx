import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import type { ImportDetail, ImportReport } from '../../types/imports';
import { hasChanges } from '../../utils/imports/imports';
import { Banner, Overline } from '../common';
import { ExpandableListCard } from './ExpandableListCard';
import { ImportCountsCard } from './ImportCountsCard';
import { ImportRecordItem } from './ImportRecordItem';
import { ImportWarnings } from './ImportWarnings';
import { PreviewSummary } from './PreviewSummary';
import { RowErrorItem } from './RowErrorItem';

type ImportPreviewProps = { importDetail: ImportDetail; report: ImportReport };

export function ImportPreview({ importDetail, report }: ImportPreviewProps): React.JSX.Element {
  const { t } = useTranslation();
  const { section, kind, omissions } = importDetail;
  const warnings = <ImportWarnings omissions={omissions} report={report} />;

  if (report.errorCount > 0) {
    const hasValidRows = hasChanges(report) || report.duplicateCount > 0;
    return (
      <>
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={t('imports.errorCount', { count: report.errorCount })}
          message={t('imports.errorsMessage')}
        />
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
      <PreviewSummary target={importDetail} report={report} />
      {warnings}
      <ExpandableListCard
        title={t(`imports.records.${kind}`)}
        items={report.records}
        totalCount={report.newCount + report.updatedCount}
        renderItem={record => <ImportRecordItem record={record} />}
      />
      <ExpandableListCard
        title={t(`imports.duplicates.${kind}`)}
        items={report.duplicates}
        totalCount={report.duplicateCount}
        renderItem={record => <ImportRecordItem record={record} />}
      />
    </>
  );
}
