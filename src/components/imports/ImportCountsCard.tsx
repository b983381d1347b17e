import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { ImportReport, ImportTarget } from '../../types/imports';
import { countExactDuplicates, formatRecordCount } from '../../utils/imports/imports';
import { formatAmount } from '../../utils/money';
import { Card, DetailRow } from '../common';

type ImportCountsCardProps = { target: ImportTarget; report: ImportReport };

export function ImportCountsCard({ target, report }: ImportCountsCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const { newCount, updatedCount, likelyDuplicateCount = 0, invitationCount, totalAmount } = report;

  function formatNonZeroCount(count: number): string | null {
    return count > 0 ? formatRecordCount(target, count) : null;
  }

  return (
    <Card>
      <DetailRow label={t('imports.counts.new')} value={formatRecordCount(target, newCount)} />
      <DetailRow label={t('imports.counts.updated')} value={formatNonZeroCount(updatedCount)} />
      <DetailRow
        label={t(`imports.duplicates.${target.kind}`)}
        value={formatNonZeroCount(countExactDuplicates(report))}
      />
      <DetailRow
        label={t('imports.counts.likelyDuplicates')}
        value={formatNonZeroCount(likelyDuplicateCount)}
      />
      <DetailRow
        label={t('imports.counts.invitations')}
        value={invitationCount > 0 ? t('imports.counts.emails', { count: invitationCount }) : null}
      />
      <DetailRow
        label={t('imports.counts.total')}
        value={totalAmount && formatAmount(totalAmount, currency)}
      />
    </Card>
  );
}
