import { useTranslation } from 'react-i18next';
import { useCommitStatement } from '../../hooks/bankStatements/useStatementMutations';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { BankStatement } from '../../types/bankStatements';
import { AppText, Button, ProgressBar } from '../common';

type CommitActionsProps = { statement: BankStatement };

/** Records the matched transfers, and shows the progress of that. */
export function CommitActions({ statement }: CommitActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const commitStatement = useCommitStatement(statement.id);
  const { status, matchedCount, reviewCount, progressPercent } = statement;

  if (status === 'running') {
    const label = t('bankStatements.recording', { count: matchedCount });
    return (
      <>
        <AppText aria-live="polite" variant="label" align="center">
          {label}
        </AppText>
        <ProgressBar label={label} percent={progressPercent} />
        <AppText variant="caption" color="mutedText" align="center">
          {t('bankStatements.recordingHint')}
        </AppText>
      </>
    );
  }
  return (
    <>
      <Button
        variant="accent"
        label={t('bankStatements.commit', { count: matchedCount })}
        isDisabled={!isOnline}
        isLoading={commitStatement.isPending}
        onPress={commitStatement.mutate}
      />
      <AppText variant="caption" color="mutedText" align="center">
        {isOnline
          ? t('bankStatements.commitHint', { count: reviewCount })
          : t('bankStatements.offlineHint')}
      </AppText>
    </>
  );
}
