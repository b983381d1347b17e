import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import {
  createBillingAccount,
  getBillingAccount,
  listBillingAccounts,
  updateBillingAccount,
} from '../../services/memberships/billingAccountService';
import type { Section } from '../../types/api';
import type { LabelledValue } from '../../types/forms';
import type {
  BillingAccount,
  BillingAccountFields,
  BillingAccountFilter,
} from '../../types/memberships';
import { createBillingAccountFilter } from '../../utils/memberships/listFilters';
import { getAccountKind } from '../../utils/memberships/memberships';
import { joinDetails } from '../../utils/text';
import { useCreateMutation } from '../common/useCreateMutation';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRecordEditor, type RecordEditor } from '../common/useRecordEditor';
import { BILLING_ACCOUNTS_TOPIC, MEMBERSHIP_RELATED_TOPICS } from './useRefreshMemberships';

type AccountMutation = UseMutationResult<BillingAccount, Error, BillingAccountFields>;

export function useBillingAccounts(filter: BillingAccountFilter): PagedQuery<BillingAccount> {
  return usePagedQuery({
    queryKey: [BILLING_ACCOUNTS_TOPIC, 'list', filter],
    fetchPage: cursor => listBillingAccounts({ ...filter, cursor }),
    offlineList: createBillingAccountFilter(filter),
    isPersisted: !filter.search,
  });
}

export function useBillingAccount(accountId: string): UseQueryResult<BillingAccount> {
  return useQuery({
    queryKey: [BILLING_ACCOUNTS_TOPIC, 'detail', accountId],
    queryFn: () => getBillingAccount(accountId),
  });
}

export function useCreateBillingAccount(section: Section): AccountMutation {
  return useCreateMutation<BillingAccount, BillingAccountFields>(
    MEMBERSHIP_RELATED_TOPICS,
    draft => createBillingAccount({ ...draft, section }),
    {
      describeSaved: ({ id, name, externalId }) => ({
        summary: joinDetails(name, externalId),
        path: `staff/${section}/accounts/${id}`,
      }),
      correctSaved: ({ id, version }, fields) => updateBillingAccount(id, { ...fields, version }),
    },
  );
}

function describeAccountFields(account: BillingAccount): LabelledValue[] {
  const kind = getAccountKind(account.section);
  return [
    { label: t(`accounts.${kind}.name`), value: account.name },
    { label: t(`accounts.${kind}.externalId`), value: account.externalId },
    { label: t('accounts.class'), value: account.className, id: account.classId },
    { label: t('properties.property'), value: account.propertyLabel, id: account.propertyId },
    { label: t(`accounts.${kind}.contacts`), value: account.contactEmails.join(', ') },
    { label: t('billingAddresses.address'), value: account.billingAddress },
    { label: t('billingAddresses.taxId'), value: account.taxId },
  ];
}

export function useBillingAccountEditor(
  accountId: string,
): RecordEditor<BillingAccount, BillingAccountFields> {
  return useRecordEditor<BillingAccount, BillingAccountFields>({
    id: accountId,
    topics: MEMBERSHIP_RELATED_TOPICS,
    fetchRecord: getBillingAccount,
    updateRecord: updateBillingAccount,
    getFields: account => account,
    describeFields: describeAccountFields,
  });
}
