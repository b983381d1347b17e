import { RequestTextForm } from '../../components/requests/RequestTextForm';
import { useAddNote } from '../../hooks/requests/useRequestDetail';
import type { ScreenProps } from '../../types/navigation';

export function AddStaffNoteScreen({ route }: ScreenProps<'AddStaffNote'>): React.JSX.Element {
  const { requestId } = route.params;
  const addNote = useAddNote(requestId);
  return (
    <RequestTextForm
      action="note"
      requestId={requestId}
      onSubmit={text => addNote.mutateAsync({ text })}
    />
  );
}
