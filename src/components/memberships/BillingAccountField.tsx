import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useBillingAccounts } from '../../hooks/memberships/useBillingAccounts';
import type { Section } from '../../types/api';
import type { BillingAccount } from '../../types/memberships';
import { getAccountKind } from '../../utils/memberships/memberships';
import { joinDetails } from '../../utils/text';
import { FormRecordField, type RecordPickerProps } from '../common';
import { AccountPickerEmptyState } from './AccountPickerEmptyState';

type BillingAccountFieldProps<Values extends FieldValues> = RecordPickerProps<
  Values,
  BillingAccount
> & { section: Section };

/** Picks a student, a household or a company. The value is the account's id. */
export function BillingAccountField<Values extends FieldValues>({
  section,
  ...pickerProps
}: BillingAccountFieldProps<Values>): React.JSX.Element {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const query = useBillingAccounts({ section, search: searchText.search });
  const kind = getAccountKind(section);

  return (
    <FormRecordField
      {...pickerProps}
      describeItem={account => ({
        title: account.name,
        subtitle: joinDetails(account.className, account.externalId),
      })}
      list={{
        query,
        searchText,
        searchPlaceholder: t(`accounts.${kind}.search`),
        emptyState: <AccountPickerEmptyState section={section} />,
      }}
    />
  );
}
