import CopyCheck from 'lucide-react-native/icons/copy-check';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSkipLikelyDuplicates } from '../../hooks/bankStatements/useStatementMutations';
import { useOnChange } from '../../hooks/common/useOnChange';
import type { BankStatement, BankTransferStatus } from '../../types/bankStatements';
import { appendCount } from '../../utils/text';
import { showToast } from '../../utils/toasts';
import { Button, ChipGroup, EmptyState, ScreenLayout } from '../common';
import { CommitActions } from './CommitActions';
import { IgnoredEntriesCard } from './IgnoredEntriesCard';
import { StatementHeader } from './StatementHeader';
import { StatementNotices } from './StatementNotices';
import { StatementSummaryCard } from './StatementSummaryCard';
import { TransferList } from './TransferList';

const STATUSES = ['review', 'matched', 'recorded', 'skipped'] as const;

type StatementReviewProps = { statement: BankStatement };

export function StatementReview({ statement }: StatementReviewProps): React.JSX.Element {
  const { t } = useTranslation();
  const { id: statementId, section, transferCount, matchedCount, likelyDuplicateCount } = statement;
  const skipDuplicates = useSkipLikelyDuplicates(statementId);
  const [chosenStatus, setChosenStatus] = useState<BankTransferStatus>();
  const statuses = STATUSES.filter(value => statement[`${value}Count`] > 0);
  const status = statuses.find(value => value === chosenStatus) ?? statuses[0];

  useOnChange(statement.status, () => {
    if (statement.status === 'completed') {
      showToast(t('bankStatements.completed', { count: statement.recordedCount }));
    }
  });

  if (!status) {
    return (
      <ScreenLayout header={<StatementHeader statement={statement} />}>
        <StatementNotices statement={statement} />
        <EmptyState
          icon={Landmark}
          title={t('bankStatements.noEntriesTitle')}
          message={t('bankStatements.noEntriesMessage')}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      header={<StatementHeader statement={statement} />}
      footer={matchedCount > 0 && <CommitActions statement={statement} />}
      isScrollable={false}
    >
      <TransferList
        filter={{ section, statementId, status }}
        header={
          <>
            <StatementNotices statement={statement} />
            {transferCount > 0 && <StatementSummaryCard statement={statement} />}
            <ChipGroup
              label={t('invoices.filterByStatus')}
              options={statuses.map(value => ({
                value,
                label: appendCount(
                  t(`bankTransfers.statuses.${value}`),
                  statement[`${value}Count`],
                ),
              }))}
              value={status}
              onChange={setChosenStatus}
            />
            {status === 'review' && likelyDuplicateCount > 1 && (
              <Button
                variant="secondary"
                icon={CopyCheck}
                label={t('bankStatements.skipDuplicates', { count: likelyDuplicateCount })}
                isLoading={skipDuplicates.isPending}
                onPress={skipDuplicates.mutate}
              />
            )}
            {status === 'skipped' && <IgnoredEntriesCard statement={statement} />}
          </>
        }
        // A status has a chip only while it has transfers, or entries that the header counts.
        emptyState={<></>}
      />
    </ScreenLayout>
  );
}
