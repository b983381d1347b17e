import type { SavePreview } from '../../../types/billing';
import { isPreviewEmpty } from '../../../utils/billing/immediateIssues';
import { useConfirmation } from '../../common/useConfirmation';

type IssueConfirmation = {
  /** Resolves to true without a dialog when `preview` lists nothing. */
  confirmIssues: (preview: SavePreview) => Promise<boolean>;
  /** Not null while an ImmediateIssuesDialog should be visible. */
  issueDialogProps: { preview: SavePreview; onResolve: (isConfirmed: boolean) => void } | null;
};

export function useIssueConfirmation(): IssueConfirmation {
  const { confirmation, requestConfirmation } = useConfirmation<SavePreview>();
  return {
    confirmIssues: async preview => isPreviewEmpty(preview) || (await requestConfirmation(preview)),
    issueDialogProps: confirmation && {
      preview: confirmation.subject,
      onResolve: confirmation.resolve,
    },
  };
}
