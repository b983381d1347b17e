import Trash2 from 'lucide-react-native/icons/trash-2';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { ConfirmDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';

type RemoveButtonProps = {
  label: string;
  dialog: { title: string; message: string; confirmLabel: string };
  /** A rejection is shown as a toast. */
  onRemove: () => Promise<unknown>;
};

/** A header action that asks for confirmation before it calls `onRemove`. */
export function RemoveButton({ label, dialog, onRemove }: RemoveButtonProps): React.JSX.Element {
  const { openDialog, dialogProps } = useConfirmedAction(onRemove);
  return (
    <>
      <IconButton icon={Trash2} label={label} onPress={openDialog} />
      <ConfirmDialog {...dialogProps} {...dialog} />
    </>
  );
}
