import UserRound from 'lucide-react-native/icons/user-round';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useMentors } from '../../hooks/memberships/useMembers';
import type { Member } from '../../types/memberships';
import { getMemberName } from '../../utils/memberships/members';
import { joinDetails } from '../../utils/text';
import { EmptyState, FormRecordField, type RecordPickerProps } from '../common';

/** Picks a mentor. The value is the mentor's user id. */
export function MentorField<Values extends FieldValues>(
  pickerProps: RecordPickerProps<Values, Member>,
): React.JSX.Element {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const query = useMentors(searchText.search);

  return (
    <FormRecordField
      {...pickerProps}
      describeItem={mentor => ({
        title: getMemberName(mentor),
        subtitle: joinDetails(mentor.email, mentor.phone),
      })}
      list={{
        query,
        searchText,
        searchPlaceholder: t('members.search'),
        emptyState: (
          <EmptyState
            icon={UserRound}
            title={t('classes.noMentorsTitle')}
            message={t('classes.noMentorsMessage')}
          />
        ),
      }}
    />
  );
}
