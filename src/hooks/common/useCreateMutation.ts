import type { UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Creation } from '../../types/api';
import { AlreadySavedError, isClientError } from '../../utils/apiError';
import { createClientId } from '../../utils/clientId';
import { matchesFields } from '../../utils/fieldValues';
import { useSaveMutation, type SaveOptions } from './useWriteMutations';

type CreateOptions<Item, Fields> = SaveOptions<Item> & {
  /** Names the record of an earlier attempt for the user, with the link path of its screen. */
  describeSaved: (record: Item) => { summary: string; path: string };
  /** Applies `fields` to the record of an earlier attempt. Returns null when an edit cannot. */
  correctSaved?: (record: Item, fields: Fields) => Promise<Item> | null;
};

/** The attempts that share one client id. The server may have saved any one of `unconfirmedFields`. */
type AttemptSeries<Fields> = { clientId: string; unconfirmedFields: Fields[] };

function startSeries<Fields>(): AttemptSeries<Fields> {
  return { clientId: createClientId(), unconfirmedFields: [] };
}

/**
 * A create that is safe to repeat after a lost response. If an attempt with other values was saved
 * and cannot be corrected, it rejects with an AlreadySavedError, which `FormLayout` explains.
 */
export function useCreateMutation<Item extends object, Fields extends object>(
  topics: string[],
  createRecord: (body: Fields & { clientId: string }) => Promise<Creation<Item>>,
  { describeSaved, correctSaved, ...saveOptions }: CreateOptions<NoInfer<Item>, NoInfer<Fields>>,
): UseMutationResult<Item, Error, Fields> {
  const seriesRef = useRef<AttemptSeries<Fields>>(null);

  /** A correction of a record that has been edited since could undo someone else's change. */
  function correctIfUnedited(record: Item, fields: Fields): Promise<Item> | null | undefined {
    return 'version' in record && record.version === 1 ? correctSaved?.(record, fields) : null;
  }

  async function sendAttempt(fields: Fields): Promise<Item> {
    seriesRef.current ??= startSeries();
    const { clientId, unconfirmedFields } = seriesRef.current;

    function recordFailure(error: unknown): never {
      if (!isClientError(error)) {
        unconfirmedFields.push(fields);
      }
      throw error;
    }

    const { record, isReplay } = await createRecord({ ...fields, clientId }).catch(recordFailure);
    const isUnchanged = unconfirmedFields.every(
      earlier => matchesFields(earlier, fields) && matchesFields(fields, earlier),
    );
    const savedRecord =
      !isReplay || isUnchanged
        ? record
        : await correctIfUnedited(record, fields)?.catch(recordFailure);
    seriesRef.current = null;
    if (!savedRecord) {
      throw new AlreadySavedError(describeSaved(record));
    }
    return savedRecord;
  }

  return useSaveMutation(topics, sendAttempt, saveOptions);
}
