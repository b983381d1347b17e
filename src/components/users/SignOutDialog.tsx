import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useUnsentItems } from '../../hooks/queue/useQueue';
import { getSignOutWarning } from '../../utils/queue/entries';
import { ConfirmDialog } from '../common';

type SignOutDialogProps = {
  isVisible: boolean;
  onDismiss: () => void;
};

export function SignOutDialog({ isVisible, onDismiss }: SignOutDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const queueWarning = getSignOutWarning(useUnsentItems());
  const textKey = queueWarning ? 'queue.signOutDialog' : 'settings.signOutDialog';

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t(`${textKey}.title`)}
      message={queueWarning ?? t('settings.signOutDialog.message')}
      confirmLabel={t(`${textKey}.confirm`)}
      isLoading={signOut.isPending}
      onConfirm={signOut.mutate}
      onDismiss={onDismiss}
    />
  );
}
