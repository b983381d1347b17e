import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { SavePreview } from '../../../types/billing';
import {
  countImmediateInvoices,
  describePreview,
  getPreviewTitle,
} from '../../../utils/billing/immediateIssues';
import { ConfirmDialog } from '../../common';

type ImmediateIssuesDialogProps = {
  preview: SavePreview;
  onResolve: (isConfirmed: boolean) => void;
};

/** Names the invoices that saving a form will issue at once. */
export function ImmediateIssuesDialog({
  preview,
  onResolve,
}: ImmediateIssuesDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const count = countImmediateInvoices(preview);

  return (
    <ConfirmDialog
      isVisible
      title={getPreviewTitle(preview)}
      message={describePreview(preview, currency, calendar)}
      confirmLabel={t(
        count > 0 ? 'schedules.immediate.confirm' : 'schedules.immediate.confirmEmpty',
      )}
      confirmVariant="accent"
      dismissLabel={t('common.discardDialog.dismiss')}
      onConfirm={() => onResolve(true)}
      onDismiss={() => onResolve(false)}
    />
  );
}
