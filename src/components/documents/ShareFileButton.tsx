import { useShareRemoteFile } from '../../hooks/files/useShareRemoteFile';
import type { RemoteFile } from '../../types/files';
import { Button, type ButtonVariant } from '../common';

type ShareFileButtonProps = { file: RemoteFile; label: string; variant?: ButtonVariant };

export function ShareFileButton({ file, label, variant }: ShareFileButtonProps): React.JSX.Element {
  const shareFile = useShareRemoteFile({ usesOfflineCopy: true });
  return (
    <Button
      variant={variant}
      label={label}
      isLoading={shareFile.isPending}
      onPress={() => shareFile.mutate(file)}
    />
  );
}
