import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { ImportDetail, ImportReport } from '../../types/imports';
import { InvoiceBatchButton } from '../billing/batches/InvoiceBatchButton';
import { AppText, ProgressBar } from '../common';
import { IMPORT_APPEARANCE } from './importAppearance';
import { ImportCountsCard } from './ImportCountsCard';
import { ImportStatusCard } from './ImportStatusCard';

type ImportOutcomeProps = { importDetail: ImportDetail; report: ImportReport };

/** The state of a committed import: running, failed or completed. */
export function ImportOutcome({ importDetail, report }: ImportOutcomeProps): React.JSX.Element {
  const { t } = useTranslation();
  const { id, kind, status, progressPercent } = importDetail;

  if (status === 'running') {
    return (
      <ImportStatusCard
        {...IMPORT_APPEARANCE.running}
        title={t('imports.runningTitle')}
        message={t('imports.runningMessage')}
      >
        <View style={styles.progress}>
          <ProgressBar label={t('imports.progress')} percent={progressPercent} />
          <AppText variant="captionStrong" color="link" align="center">
            {t('imports.percent', { percent: progressPercent })}
          </AppText>
        </View>
      </ImportStatusCard>
    );
  }
  if (status === 'failed') {
    return (
      <ImportStatusCard
        {...IMPORT_APPEARANCE.failed}
        title={t('imports.failedTitle')}
        message={t('imports.failedMessage')}
      />
    );
  }
  return (
    <>
      <ImportStatusCard
        {...IMPORT_APPEARANCE.completed}
        title={t('imports.completedTitle')}
        message={t(`imports.completedMessage.${kind}`)}
      />
      <ImportCountsCard target={importDetail} report={report} />
      {kind === 'invoices' && report.newCount > 0 && <InvoiceBatchButton batchId={id} />}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
