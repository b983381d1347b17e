import { t } from 'i18next';
import type { Contract, ContractFields } from '../../types/contracts';
import type { LabelledValue } from '../../types/forms';
import type { DistrictCalendar } from '../dates';

export function getContractFields(contract: Contract): ContractFields {
  const { billingAccountId, propertyId, number, startDate, endDate, pdfUploadUrl } = contract;
  return { billingAccountId, propertyId, number, startDate, endDate, pdfUrl: pdfUploadUrl };
}

export function describeContractFields(
  contract: Contract,
  calendar: DistrictCalendar,
): LabelledValue[] {
  return [
    { label: t('contracts.tenant'), value: contract.tenantName, id: contract.billingAccountId },
    { label: t('properties.property'), value: contract.property?.label ?? null },
    { label: t('contracts.fields.number'), value: contract.number },
    { label: t('contracts.fields.startDate'), value: calendar.formatDate(contract.startDate) },
    { label: t('contracts.fields.endDate'), value: calendar.formatDate(contract.endDate) },
    { label: t('contracts.fields.pdf'), value: contract.pdfName, id: contract.pdfUploadUrl },
    {
      label: t('contracts.term.endedEarly'),
      value: contract.terminationDate && calendar.formatDate(contract.terminationDate),
    },
  ];
}
