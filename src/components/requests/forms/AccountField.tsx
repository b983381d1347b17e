import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSessionUser } from '../../../hooks/auth/useSessionUser';
import type { Section } from '../../../types/api';
import type { CommonRequestValues } from '../../../types/requests';
import { getAccountKind, getOwnAccounts } from '../../../utils/memberships/memberships';
import { joinDetails } from '../../../utils/text';
import { Card, FormChipField } from '../../common';

type AccountFieldProps = { section: Section };

/** Asks which child, home or company a request is for, when the user has several. */
export function AccountField({ section }: AccountFieldProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { control } = useFormContext<CommonRequestValues>();
  const user = useSessionUser();
  const accounts = getOwnAccounts(user, section);

  if (accounts.length < 2) {
    return null;
  }
  return (
    <Card>
      <FormChipField
        control={control}
        name="billingAccountId"
        label={t(`requestForms.account.${getAccountKind(section)}`)}
        options={accounts.map(({ id, shortName, className }) => ({
          value: id,
          label: joinDetails(shortName, className),
        }))}
        isRequired
      />
    </Card>
  );
}
