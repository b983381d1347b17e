import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { ImportReport, ImportTarget } from '../../types/imports';
import { formatRecordCount, hasChanges } from '../../utils/imports/imports';
import { joinDetails } from '../../utils/text';
import { Amount, AppText, SummaryCard } from '../common';
import { ImportCountsCard } from './ImportCountsCard';
import { ImportStatusCard } from './ImportStatusCard';

type PreviewSummaryProps = { target: ImportTarget; report: ImportReport };

export function PreviewSummary({ target, report }: PreviewSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const { newCount, updatedCount, duplicateCount, totalAmount } = report;
  const recordCountText = formatRecordCount(target, newCount + updatedCount);

  if (!hasChanges(report)) {
    return (
      <ImportStatusCard
        icon={CheckCheck}
        tone="info"
        title={t('imports.nothingNewTitle')}
        message={t('imports.nothingNewMessage')}
      />
    );
  }
  if (totalAmount !== null) {
    const skippedText = duplicateCount > 0 ? t('imports.skipped', { count: duplicateCount }) : null;
    return (
      <SummaryCard title={t('imports.ready')} caption={joinDetails(recordCountText, skippedText)}>
        <Amount amount={totalAmount} currency={currency} variant="display" color="onPrimary" />
      </SummaryCard>
    );
  }
  return (
    <>
      <SummaryCard title={t('imports.ready')} caption={t('imports.notSavedYet')}>
        <AppText variant="display" color="onPrimary">
          {recordCountText}
        </AppText>
      </SummaryCard>
      <ImportCountsCard target={target} report={report} />
    </>
  );
}
