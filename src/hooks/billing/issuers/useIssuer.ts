import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { getIssuer, updateIssuer } from '../../../services/billing/issuerService';
import type { Section } from '../../../types/api';
import type { LabelledValue } from '../../../types/forms';
import type { Issuer, IssuerFields } from '../../../types/issuers';
import { getBillingSections } from '../../../utils/memberships/memberships';
import { useSessionUser } from '../../auth/useSessionUser';
import { useRecordEditor, type RecordEditor } from '../../common/useRecordEditor';

const ISSUERS_TOPIC = 'issuers';
/** Limits the age of the offline copy, because a closed app misses the push message of a change. */
const PREFETCH_STALE_TIME_MS = 7 * 24 * 60 * 60 * 1000;
const FIELD_NAMES = ['name', 'address', 'taxId', 'iban', 'bic', 'footer'] as const;

function getIssuerQuery(section: Section, staleTime: number): UseQueryOptions<Issuer> {
  return {
    queryKey: [ISSUERS_TOPIC, section],
    queryFn: () => getIssuer(section),
    staleTime,
    meta: { isEssential: true },
  };
}

export function useIssuer(section: Section): UseQueryResult<Issuer> {
  return useQuery(getIssuerQuery(section, 0));
}

/** True until the issuer is known to have no IBAN, so that a footer rarely changes after it appears. */
export function useAcceptsTransfers(section: Section): boolean {
  return useQuery(getIssuerQuery(section, PREFETCH_STALE_TIME_MS)).data?.iban !== null;
}

/** Keeps the bank details cached for each section in which the user pays. */
export function useIssuerPrefetch(): void {
  const sections = getBillingSections(useSessionUser());
  useQueries({
    queries: sections.map(section => getIssuerQuery(section, PREFETCH_STALE_TIME_MS)),
  });
}

function describeIssuerFields(issuer: Issuer): LabelledValue[] {
  return FIELD_NAMES.map(name => ({ label: t(`issuers.fields.${name}`), value: issuer[name] }));
}

export function useIssuerEditor(section: Section): RecordEditor<Issuer, IssuerFields> {
  return useRecordEditor<Issuer, IssuerFields>({
    id: `issuer-${section}`,
    topics: [ISSUERS_TOPIC],
    fetchRecord: () => getIssuer(section),
    updateRecord: (_id, body) => updateIssuer(section, body),
    getFields: issuer => issuer,
    describeFields: describeIssuerFields,
  });
}
