import { useTranslation } from 'react-i18next';
import { ScreenFallback } from '../../components/common';
import { ClassForm } from '../../components/memberships/ClassForm';
import { useClassEditor } from '../../hooks/memberships/useClasses';
import type { ScreenProps } from '../../types/navigation';

export function EditClassScreen({ route }: ScreenProps<'EditClass'>): React.JSX.Element {
  const { t } = useTranslation();
  const { classId } = route.params;
  const { query: classQuery, remoteChanges, saveRecord } = useClassEditor(classId);

  if (!classQuery.data) {
    return <ScreenFallback title={t('classes.edit')} query={classQuery} />;
  }
  return (
    <ClassForm schoolClass={classQuery.data} remoteChanges={remoteChanges} onSubmit={saveRecord} />
  );
}
