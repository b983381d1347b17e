import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useUnsentItems } from '../../hooks/queue/useQueue';
import { ConfirmDialog } from '../common';

type SignOutDialogProps = {
  isVisible: boolean;
  onDismiss: () => void;
};

export function SignOutDialog({ isVisible, onDismiss }: SignOutDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsentCount = useUnsentItems().length;
  const textKey = unsentCount > 0 ? 'queue.signOutDialog' : 'settings.signOutDialog';

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { count: unsentCount })}
      confirmLabel={t(`${textKey}.confirm`)}
      isLoading={signOut.isPending}
      onConfirm={signOut.mutate}
      onDismiss={onDismiss}
    />
  );
}
