import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { getImport, listImports } from '../../services/imports/importService';
import type { Import, ImportDetail, ImportTarget } from '../../types/imports';
import { showToast } from '../../utils/toasts';
import { useOnChange } from '../common/useOnChange';

const PROGRESS_POLL_INTERVAL_MS = 500;
const HISTORY_POLL_INTERVAL_MS = 2000;
const RECENT_IMPORT_COUNT = 5;

export function getImportQueryKey(importId: string): string[] {
  return ['imports', 'detail', importId];
}

function countRunningImports(imports: Import[] | undefined): number | undefined {
  return imports?.filter(({ status }) => status === 'running').length;
}

/** Polls while the import runs. It changes many resources, so a new status refreshes every query. */
export function useImport(importId: string): UseQueryResult<ImportDetail> {
  const queryClient = useQueryClient();
  const importQuery = useQuery({
    queryKey: getImportQueryKey(importId),
    queryFn: () => getImport(importId),
    refetchInterval: query => query.state.data?.status === 'running' && PROGRESS_POLL_INTERVAL_MS,
    meta: { isPersisted: false },
  });
  const status = importQuery.data?.status;
  useOnChange(status, () => {
    // The server returns an import to "draft" when it would create more than was confirmed.
    if (status === 'draft') {
      showToast(t('imports.previewChanged'), 'danger');
    }
    return queryClient.invalidateQueries();
  });
  return importQuery;
}

export function useRecentImports(target: ImportTarget): UseQueryResult<Import[]> {
  const queryClient = useQueryClient();
  const importsQuery = useQuery({
    queryKey: ['imports', 'list', target],
    queryFn: async () => (await listImports(target, RECENT_IMPORT_COUNT)).items,
    refetchInterval: query =>
      countRunningImports(query.state.data) ? HISTORY_POLL_INTERVAL_MS : false,
  });
  useOnChange(countRunningImports(importsQuery.data), () => queryClient.invalidateQueries());
  return importsQuery;
}
