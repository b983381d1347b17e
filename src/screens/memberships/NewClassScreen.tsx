import { ClassForm } from '../../components/memberships/ClassForm';
import { useCreateClass } from '../../hooks/memberships/useClasses';

export function NewClassScreen(): React.JSX.Element {
  const createClass = useCreateClass();
  return <ClassForm onSubmit={createClass.mutateAsync} />;
}
