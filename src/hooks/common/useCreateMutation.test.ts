import { renderHookAsync } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes/platform';
import { createWrapper } from '../../../test/support/providers';
import { AlreadySavedError, ApiError } from '../../utils/apiError';
import { useCreateMutation } from './useCreateMutation';

const timeoutError = new ApiError({ code: 'timeout', detail: 'No response' });

it('rejects the first values when a correction without a response has replaced them', async () => {
  const createRecord = jest
    .fn()
    .mockRejectedValueOnce(timeoutError)
    .mockResolvedValueOnce({ isReplay: true, record: { title: 'Fair', version: 1 } })
    .mockResolvedValueOnce({ isReplay: true, record: { title: 'Concert', version: 2 } });
  const options = {
    describeSaved: ({ title }) => ({ summary: title, path: 'news' }),
    correctSaved: () => Promise.reject(timeoutError),
  };
  const { result } = await renderHookAsync(() => useCreateMutation([], createRecord, options), {
    wrapper: createWrapper(createFakePlatform()),
  });
  const { mutateAsync } = result.current;
  await expect(mutateAsync({ title: 'Fair' })).rejects.toBe(timeoutError);
  await expect(mutateAsync({ title: 'Concert' })).rejects.toBe(timeoutError);

  await expect(mutateAsync({ title: 'Fair' })).rejects.toBeInstanceOf(AlreadySavedError);
});
