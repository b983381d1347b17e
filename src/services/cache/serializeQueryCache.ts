import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { RequestDetail } from '../../types/requests';
import { isPassUsable } from '../../utils/requests/requests';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

// The cache is one SQLite row, and Android cannot read a row above 2 MB. A UTF-16 code unit takes
// at most 3 bytes in UTF-8.
export const CACHE_MAX_LENGTH = 600_000;

const LAUNCH_TOPICS: unknown[] = ['config', 'home'];

/** An offline launch needs the server's settings, Home, the prefetched lists and every usable pass. */
function isEssentialQuery({ queryKey: [topic], state, meta }: PersistedQuery): boolean {
  const pass = topic === 'requests' ? (state.data as Partial<RequestDetail> | null)?.pass : null;
  return pass ? isPassUsable(pass) : LAUNCH_TOPICS.includes(topic) || meta?.isEssential === true;
}

function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  return (
    Number(isEssentialQuery(second)) - Number(isEssentialQuery(first)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Keeps the essential queries, then the most recently updated ones that fit in CACHE_MAX_LENGTH. */
export function serializeQueryCache(client: PersistedClient): string {
  const serializedClient = JSON.stringify(client);
  if (serializedClient.length <= CACHE_MAX_LENGTH) {
    return serializedClient;
  }

  const queries: PersistedQuery[] = [];
  let remainingLength = CACHE_MAX_LENGTH;
  for (const query of [...client.clientState.queries].sort(compareByPriority)) {
    const queryLength = JSON.stringify(query).length;
    if (queryLength <= remainingLength) {
      queries.push(query);
      remainingLength -= queryLength;
    }
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
