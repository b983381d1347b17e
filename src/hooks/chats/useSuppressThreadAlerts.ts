import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useOpenThreadStore } from '../../stores/openThreadStore';

/** Prevents local notifications about `threadId` while the screen is focused. */
export function useSuppressThreadAlerts(threadId: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      useOpenThreadStore.setState({ threadId });
      return () => useOpenThreadStore.setState({ threadId: undefined });
    }, [threadId]),
  );
}
