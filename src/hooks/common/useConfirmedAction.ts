import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showErrorToast } from '../../utils/toasts';

type ConfirmedAction = {
  openDialog: () => void;
  dialogProps: {
    isVisible: boolean;
    isLoading: boolean;
    onConfirm: () => void;
    onDismiss: () => void;
  };
};

/** Runs `action` from a ConfirmDialog. The dialog closes on failure too, since it covers toasts. */
export function useConfirmedAction(action: () => Promise<unknown>): ConfirmedAction {
  const [isVisible, setIsVisible] = useState(false);
  const mutation = useMutation({
    mutationFn: () => action(),
    onError: error => showErrorToast(error),
    onSettled: () => setIsVisible(false),
  });

  return {
    openDialog: () => setIsVisible(true),
    dialogProps: {
      isVisible,
      isLoading: mutation.isPending,
      onConfirm: () => mutation.mutate(),
      onDismiss: () => setIsVisible(false),
    },
  };
}
