import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { ImportReport, ImportTarget } from '../../types/imports';
import { countExactDuplicates, formatRecordCount, hasChanges } from '../../utils/imports/imports';
import { joinDetails } from '../../utils/text';
import { Amount, AppText, SummaryCard } from '../common';
import { ImportStatusCard } from './ImportStatusCard';

type PreviewSummaryProps = { target: ImportTarget; report: ImportReport; hasDecisions: boolean };

export function PreviewSummary({
  target,
  report,
  hasDecisions,
}: PreviewSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const { newCount, updatedCount, duplicateCount, likelyDuplicateCount, totalAmount } = report;

  if (!hasChanges(report) && !hasDecisions) {
    return (
      <ImportStatusCard
        icon={CheckCheck}
        tone="info"
        title={t('imports.nothingNewTitle')}
        message={t(duplicateCount > 0 ? 'imports.nothingNewMessage' : 'imports.noRecordsMessage')}
      />
    );
  }

  const title = t(hasChanges(report) ? 'imports.ready' : 'imports.nothingNewYet');
  const recordCountText = formatRecordCount(target, newCount + updatedCount);
  const duplicatesText = likelyDuplicateCount
    ? t('imports.skippedLikely', { count: likelyDuplicateCount })
    : null;
  if (totalAmount === null) {
    return (
      <SummaryCard title={title} caption={duplicatesText ?? t('imports.notSavedYet')}>
        <AppText variant="display" color="onPrimary">
          {recordCountText}
        </AppText>
      </SummaryCard>
    );
  }
  const issuedCount = countExactDuplicates(report);
  const issuedText = issuedCount > 0 ? t('imports.skipped', { count: issuedCount }) : null;
  return (
    <SummaryCard title={title} caption={joinDetails(recordCountText, issuedText, duplicatesText)}>
      <Amount amount={totalAmount} currency={currency} variant="display" color="onPrimary" />
    </SummaryCard>
  );
}
