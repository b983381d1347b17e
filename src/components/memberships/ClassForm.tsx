import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useRecordForm } from '../../hooks/common/useRecordForm';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { LabelledValue } from '../../types/forms';
import type { ClassFields, SchoolClass } from '../../types/memberships';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';
import { Banner, Card, FormLayout, FormTextField, ScreenHeader } from '../common';
import { MentorField } from './MentorField';

type ClassFormProps = {
  /** Undefined for a new class. */
  schoolClass?: SchoolClass;
  remoteChanges?: LabelledValue[];
  onSubmit: (fields: ClassFields) => Promise<unknown>;
};

export function ClassForm({
  schoolClass,
  remoteChanges,
  onSubmit,
}: ClassFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { limits } = useServerConfig();
  const form = useRecordForm({
    name: schoolClass?.name ?? '',
    mentorId: schoolClass?.mentorId ?? '',
  });

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={t(schoolClass ? 'classes.edit' : 'classes.new')} />}
      remoteChanges={remoteChanges}
      submitLabel={t(schoolClass ? 'common.save' : 'classes.add')}
      onSubmit={async ({ name, mentorId }) => {
        await onSubmit({ name, mentorId: mentorId || null });
        showToast(t(schoolClass ? 'classes.saved' : 'classes.added'));
        closeScreen(navigation);
      }}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          rules={{ isRequired: true, maxLength: limits.classNameMaxLength }}
          label={t('classes.name')}
          autoCorrect={false}
          enterKeyHint="done"
        />
        <MentorField
          control={form.control}
          name="mentorId"
          label={t('classes.mentor')}
          initialTitle={schoolClass?.mentorName}
          noneLabel={t('classes.noMentor')}
        />
      </Card>
      {Boolean(schoolClass?.studentCount) && (
        <Banner icon={Info} tone="neutral" message={t('classes.notEmptyHint')} />
      )}
    </FormLayout>
  );
}
