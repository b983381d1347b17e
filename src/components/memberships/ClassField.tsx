import School from 'lucide-react-native/icons/school';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useClasses } from '../../hooks/memberships/useClasses';
import type { SchoolClass } from '../../types/memberships';
import { EmptyState, FormRecordField, type RecordPickerProps } from '../common';

/** Picks a class. The value is its id. */
export function ClassField<Values extends FieldValues>(
  pickerProps: RecordPickerProps<Values, SchoolClass>,
): React.JSX.Element {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const query = useClasses({ search: searchText.search });

  return (
    <FormRecordField
      {...pickerProps}
      describeItem={({ name, studentCount }) => ({
        title: name,
        subtitle: t('classes.studentCount', { count: studentCount }),
      })}
      list={{
        query,
        searchText,
        searchPlaceholder: t('classes.search'),
        emptyState: (
          <EmptyState
            icon={School}
            title={t('classes.emptyTitle')}
            message={t('classes.emptyMessage')}
          />
        ),
      }}
    />
  );
}
