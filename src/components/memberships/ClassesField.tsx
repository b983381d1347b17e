import School from 'lucide-react-native/icons/school';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useClasses } from '../../hooks/memberships/useClasses';
import { EmptyState, FormRecordsField, type RecordsPickerProps } from '../common';

/** Picks several classes. */
export function ClassesField<Values extends FieldValues>(
  pickerProps: RecordsPickerProps<Values>,
): React.JSX.Element {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const query = useClasses({ search: searchText.search });

  return (
    <FormRecordsField
      {...pickerProps}
      getSubtitle={({ studentCount }) => t('classes.studentCount', { count: studentCount })}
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
