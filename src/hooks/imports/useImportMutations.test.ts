import { useQueryClient } from '@tanstack/react-query';
import { renderHookAsync, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes/platform';
import { createWrapper } from '../../../test/support/providers';
import { apiClient } from '../../services/apiClient';
import { useChooseImportFormats } from './useImportMutations';
import { getImportQueryKey } from './useImports';

it("does not cache a late answer's preview as that of the next file", async () => {
  let sendResponse;
  jest.spyOn(apiClient, 'post').mockReturnValue(new Promise(resolve => (sendResponse = resolve)));
  const { result, rerenderAsync } = await renderHookAsync(
    importId => ({ mutation: useChooseImportFormats(importId), queryClient: useQueryClient() }),
    { initialProps: 'first', wrapper: createWrapper(createFakePlatform()) },
  );
  const answer = result.current.mutation.mutateAsync({ decimalSeparator: 'comma' });
  await waitFor(() => expect(apiClient.post).toHaveBeenCalled());
  await rerenderAsync('second');

  sendResponse({ data: { id: 'first' } });
  await answer;

  expect(result.current.queryClient.getQueryData(getImportQueryKey('second'))).toBeUndefined();
});
