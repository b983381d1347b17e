import { useTranslation } from 'react-i18next';
import { useUnblockUser } from '../../hooks/chats/useBlocks';
import { Button, type ButtonVariant } from '../common';

type UnblockButtonProps = { userId: string; variant: ButtonVariant };

export function UnblockButton({ userId, variant }: UnblockButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const unblockUser = useUnblockUser();
  return (
    <Button
      variant={variant}
      label={t('blocks.unblock')}
      isLoading={unblockUser.isPending}
      onPress={() => unblockUser.mutate(userId)}
    />
  );
}
