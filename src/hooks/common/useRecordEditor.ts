import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { Versioned } from '../../types/api';
import type { LabelledValue } from '../../types/forms';
import { hasErrorCode, isClientError } from '../../utils/apiError';
import { matchesFields } from '../../utils/fieldValues';
import { useSaveMutation, type SaveOptions } from './useWriteMutations';

type EditorOptions<Item, Fields> = SaveOptions<Item> & {
  id: string;
  /** Refetched after a save. */
  topics: string[];
  fetchRecord: (id: string) => Promise<Item>;
  updateRecord: (id: string, body: Versioned<Fields>) => Promise<Item>;
  getFields: (record: Item) => Fields;
  /** Must cover every editable field, because a save overwrites a change that it does not show. */
  describeFields: (record: Item) => LabelledValue[];
};

export type RecordEditor<Item, Fields> = {
  /** The form follows `query.data` through `useRecordForm`. */
  query: UseQueryResult<Item>;
  /** What someone else saved while the form was open, for `FormLayout`. */
  remoteChanges: LabelledValue[];
  saveRecord: (fields: Fields) => Promise<Item>;
};

function listChanges(before: LabelledValue[], after: LabelledValue[]): LabelledValue[] {
  return after.filter(
    ({ label, value, id }) =>
      !before.some(field => field.label === label && field.value === value && field.id === id),
  );
}

/**
 * Loads a record for an edit form and saves it with its version. After a version conflict it loads
 * the other person's changes and rejects, so that the user sees them before saving again.
 */
export function useRecordEditor<Item extends { version: number }, Fields extends object>({
  id,
  topics,
  fetchRecord,
  updateRecord,
  getFields,
  describeFields,
  ...saveOptions
}: EditorOptions<Item, Fields>): RecordEditor<Item, Fields> {
  const queryClient = useQueryClient();
  const [remoteChanges, setRemoteChanges] = useState<LabelledValue[]>([]);
  const unconfirmedFieldsRef = useRef<Fields[]>([]);
  const queryOptions = { queryKey: ['edited-record', id], queryFn: () => fetchRecord(id) };
  // It bypasses the cache and is never refetched, because a 404 would discard the typed text.
  const query = useQuery({
    ...queryOptions,
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });

  async function saveVersion(record: Item, fields: Fields): Promise<Item> {
    try {
      return await updateRecord(id, { ...fields, version: record.version });
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict')) {
        return resolveConflict(record, fields, error);
      }
      if (!isClientError(error)) {
        unconfirmedFieldsRef.current.push(fields);
      }
      throw error;
    }
  }

  async function resolveConflict(record: Item, fields: Fields, conflict: Error): Promise<Item> {
    const currentRecord = await fetchRecord(id);
    const changes = listChanges(describeFields(record), describeFields(currentRecord));
    const isOwnSave = unconfirmedFieldsRef.current.some(earlier =>
      matchesFields(earlier, getFields(currentRecord)),
    );
    if (isOwnSave || changes.length === 0) {
      return saveVersion(currentRecord, fields);
    }
    queryClient.setQueryData(queryOptions.queryKey, currentRecord);
    setRemoteChanges(changes);
    throw conflict;
  }

  const { mutateAsync: saveRecord } = useSaveMutation(
    topics,
    async (fields: Fields) => saveVersion(await queryClient.ensureQueryData(queryOptions), fields),
    saveOptions,
  );
  return { query, remoteChanges, saveRecord };
}
