import { Share } from 'react-native';
import { textSharing } from './textSharing';

const share = jest.spyOn(Share, 'share');

it('opens the share sheet with the text', async () => {
  share.mockResolvedValue({ action: Share.sharedAction });

  await textSharing.shareText('Pass K7M2QX');

  expect(share).toHaveBeenLastCalledWith({ message: 'Pass K7M2QX' });
});

it('resolves when the user dismisses the sheet', async () => {
  share.mockResolvedValue({ action: Share.dismissedAction });

  await expect(textSharing.shareText('Pass K7M2QX')).resolves.toBeUndefined();
});
