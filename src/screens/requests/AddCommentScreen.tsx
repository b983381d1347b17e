import { useRef } from 'react';
import { useRequestCommand } from '../../hooks/requests/useRequestDetail';
import type { ScreenProps } from '../../navigation/types';
import { createClientId } from '../../utils/clientId';
import { RequestTextForm } from './RequestTextForm';

export function AddCommentScreen({ route }: ScreenProps<'AddComment'>): React.JSX.Element {
  const { requestId } = route.params;
  const command = useRequestCommand(requestId);
  const lastAttempt = useRef({ text: '', clientId: '' });

  /** A retry keeps its client id unless the text was edited, so a lost response adds no duplicate. */
  function addComment(text: string): Promise<unknown> {
    if (text !== lastAttempt.current.text) {
      lastAttempt.current = { text, clientId: createClientId() };
    }
    return command.mutateAsync({ action: 'comments', body: lastAttempt.current });
  }

  return <RequestTextForm action="comment" requestId={requestId} onSubmit={addComment} />;
}
