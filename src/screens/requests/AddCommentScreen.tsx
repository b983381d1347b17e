import { RequestTextForm } from '../../components/requests/RequestTextForm';
import { useAddComment } from '../../hooks/requests/useRequestDetail';
import type { ScreenProps } from '../../types/navigation';

export function AddCommentScreen({ route }: ScreenProps<'AddComment'>): React.JSX.Element {
  const { requestId } = route.params;
  const addComment = useAddComment(requestId);
  return (
    <RequestTextForm
      action="comment"
      requestId={requestId}
      onSubmit={text => addComment.mutateAsync({ text })}
    />
  );
}
