import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContractForm } from '../../components/contracts/ContractForm';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useCreateContract } from '../../hooks/contracts/useContractMutations';
import type { ScreenProps } from '../../types/navigation';
import { replaceScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function NewContractScreen({
  route,
  navigation,
}: ScreenProps<'NewContract'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section, accountId = '', accountName, propertyId = '', propertyLabel } = route.params;
  const calendar = useCalendar();
  // Read once, so that the first day does not move while the form is open over midnight.
  const [startDate] = useState(calendar.getToday());
  const createContract = useCreateContract(section);

  return (
    <ContractForm
      section={section}
      initialValues={{
        billingAccountId: accountId,
        propertyId,
        number: '',
        startDate,
        endDate: '',
      }}
      initialTitles={{ tenant: accountName, property: propertyLabel }}
      isPropertyPrefilled={accountId !== ''}
      onSubmit={async fields => {
        const contract = await createContract.mutateAsync(fields);
        showToast(t('contracts.added'));
        replaceScreen(navigation, 'ContractDetail', { contractId: contract.id });
      }}
    />
  );
}
