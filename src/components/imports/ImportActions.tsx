import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useCommitImport, useUploadImport } from '../../hooks/imports/useImportMutations';
import type { ImportDetail } from '../../types/imports';
import { formatRecordCount, hasChanges } from '../../utils/imports/imports';
import { AppText, Button } from '../common';
import { ChooseFileButton } from './ChooseFileButton';

type ImportActionsProps = {
  importDetail: ImportDetail;
  isPreviewUpdating: boolean;
  /** Receives the import of another file that the manager has chosen. */
  onReplace: (importId: string) => void;
  onClose: () => void;
};

export function ImportActions({
  importDetail,
  isPreviewUpdating,
  onReplace,
  onClose,
}: ImportActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { id, kind, status, report } = importDetail;
  const isOnline = useIsOnline();
  const commitImport = useCommitImport(id);
  const uploadImport = useUploadImport(importDetail, onReplace);

  function getCommitLabel(): string {
    if (!report) {
      return t('imports.answerToContinue');
    }
    if (status === 'failed') {
      return t('common.retry');
    }
    const recordCount = report.newCount + report.updatedCount;
    return recordCount === 0
      ? t('imports.sendInvitations', { count: report.invitationCount })
      : t(`imports.commit.${kind}`, { records: formatRecordCount(importDetail, recordCount) });
  }

  if (status === 'running') {
    return <Button variant="secondary" label={t('common.close')} onPress={onClose} />;
  }
  if (status === 'completed') {
    return <Button label={t('imports.done')} onPress={onClose} />;
  }
  if (report && (report.errorCount > 0 || !hasChanges(report))) {
    return <ChooseFileButton label={t('imports.chooseAnotherFile')} upload={uploadImport} />;
  }
  return (
    <>
      <Button
        variant="accent"
        label={getCommitLabel()}
        isDisabled={!report || !isOnline}
        isLoading={commitImport.isPending || isPreviewUpdating}
        onPress={commitImport.mutate}
      />
      <AppText variant="caption" color="mutedText" align="center">
        {t(isOnline ? `imports.commitHint.${kind}` : 'imports.offlineHint')}
      </AppText>
    </>
  );
}
