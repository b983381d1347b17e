import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { getIssuer, updateIssuer } from '../../../services/billing/issuerService';
import type { Section } from '../../../types/api';
import type { LabelledValue } from '../../../types/forms';
import type { Issuer, IssuerFields } from '../../../types/issuers';
import { useRecordEditor, type RecordEditor } from '../../common/useRecordEditor';

const ISSUERS_TOPIC = 'issuers';
const FIELD_NAMES = ['name', 'address', 'taxId', 'iban', 'bic', 'footer'] as const;

export function useIssuer(section: Section): UseQueryResult<Issuer> {
  return useQuery({ queryKey: [ISSUERS_TOPIC, section], queryFn: () => getIssuer(section) });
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
