import { isSameGroup, listThreadMessages, mergeLatestPage, splitIntoMessages } from './messages';

function createMessage(id, overrides = {}) {
  return { id, clientId: `client-${id}`, isOwn: true, readBy: [], ...overrides };
}

function createPage(ids, nextCursor) {
  return { items: ids.map(id => createMessage(id)), nextCursor };
}

function createEntry(clientId, status = 'queued') {
  return { clientId, status, payload: { text: 'Hello' } };
}

describe('mergeLatestPage', () => {
  it('keeps the older messages and their cursor', () => {
    const history = createPage(['c', 'b', 'a'], 'before-a');

    const merged = mergeLatestPage(history, createPage(['d', 'c'], 'before-c'));

    expect(merged).toEqual(createPage(['d', 'c', 'b', 'a'], 'before-a'));
  });

  it('drops a history that the latest page does not overlap', () => {
    const latestPage = createPage(['f', 'e'], 'before-e');

    expect(mergeLatestPage(createPage(['b', 'a'], null), latestPage)).toEqual(latestPage);
  });

  it('drops a first message that a complete latest page no longer has', () => {
    const latestPage = createPage(['b'], null);

    expect(mergeLatestPage(createPage(['b', 'a'], null), latestPage)).toEqual(latestPage);
  });
});

describe('listThreadMessages', () => {
  it('lists sent messages from the oldest, and then the unsent ones', () => {
    const messages = listThreadMessages(createPage(['b', 'a']).items, [createEntry('c')]);

    expect(messages.map(message => message.id)).toEqual(['a', 'b', 'c']);
  });

  it("replaces a queued message with the server's copy under the same key", () => {
    const entries = [createEntry('client-a', 'sending')];
    const [queuedMessage] = listThreadMessages([], entries);

    const messages = listThreadMessages([createMessage('a')], entries);

    expect(messages).toMatchObject([{ key: queuedMessage.key, status: 'sent' }]);
  });

  it("keeps a queued message whose client id is on another sender's message", () => {
    const otherMessage = createMessage('a', { isOwn: false });

    expect(listThreadMessages([otherMessage], [createEntry('client-a')])).toHaveLength(2);
  });

  it('marks every message before a read one as read', () => {
    const sentMessages = [
      createMessage('c'),
      createMessage('b', { readBy: ['reader'] }),
      createMessage('a'),
    ];

    const statuses = listThreadMessages(sentMessages, [], { isOwner: true }).map(
      message => message.status,
    );

    expect(statuses).toEqual(['read', 'read', 'sent']);
  });

  it('does not mark a staff reply as read by a colleague', () => {
    const reply = createMessage('a', { readBy: ['colleague'] });
    const thread = { isOwner: false, memberIds: ['parent'] };

    expect(listThreadMessages([reply], [], thread)).toMatchObject([{ status: 'sent' }]);
  });
});

it.each([
  ['first', '2027-01-08T09:05:00Z', true],
  ['first', '2027-01-08T09:05:01Z', false],
  ['second', '2027-01-08T09:00:01Z', false],
])('isSameGroup for sender %s at %s is %s', (senderId, sentAt, expected) => {
  const earlier = { senderId: 'first', sentAt: '2027-01-08T09:00:00Z' };

  expect(isSameGroup(earlier, { senderId, sentAt })).toBe(expected);
});

it('splitIntoMessages puts the text on the first of several photos', () => {
  expect(splitIntoMessages(' Look ', ['first.jpg', 'second.jpg'])).toEqual([
    { text: 'Look', photo: 'first.jpg' },
    { text: '', photo: 'second.jpg' },
  ]);
});
