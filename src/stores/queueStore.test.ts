import storedQueueV1 from '../../test/fixtures/queue.v1.json';
import { useQueueStore } from './queueStore';
import { storage } from './storage';

const [itemWithPhotos, rejectedItem] = storedQueueV1.state.items;

async function restoreItemsV1(items) {
  await storage.setItem('queue', JSON.stringify({ ...storedQueueV1, state: { items } }));
  await useQueueStore.persist.rehydrate();
  return useQueueStore.getState().items;
}

describe('a queue that version 1 stored', () => {
  it('keeps every field of its items', async () => {
    const { items } = storedQueueV1.state;

    expect(await restoreItemsV1(items)).toMatchObject(items);
  });

  it.each([
    ['a waiting item', 'current', { ...rejectedItem, problem: null }],
    ['an item that failed with a 500', 'current', { ...rejectedItem, problem: { status: 500 } }],
    ['a rejected item', null, rejectedItem],
    ['an item with a photo to upload', null, itemWithPhotos],
  ])('gives %s the unconfirmed version %s', async (_description, unconfirmedVersion, item) => {
    expect(await restoreItemsV1([item])).toMatchObject([{ unconfirmedVersion }]);
  });
});
