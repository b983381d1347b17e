import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useBillingAccounts } from '../../hooks/memberships/useBillingAccounts';
import type { Section } from '../../types/api';
import { getAccountKind } from '../../utils/memberships/memberships';
import { joinDetails } from '../../utils/text';
import { FormRecordsField, type RecordsPickerProps } from '../common';
import { AccountPickerEmptyState } from './AccountPickerEmptyState';

/** Picks several students, households or companies. */
export function BillingAccountsField<Values extends FieldValues>({
  section,
  ...pickerProps
}: RecordsPickerProps<Values> & { section: Section }): React.JSX.Element {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const query = useBillingAccounts({ section, search: searchText.search });
  const kind = getAccountKind(section);

  return (
    <FormRecordsField
      {...pickerProps}
      getSubtitle={account => joinDetails(account.className, account.externalId)}
      list={{
        query,
        searchText,
        searchPlaceholder: t(`accounts.${kind}.search`),
        emptyState: <AccountPickerEmptyState section={section} />,
      }}
    />
  );
}
