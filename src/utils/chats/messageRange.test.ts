import {
  appendNewerPage,
  applyLatestPage,
  findSeenUnreadMessage,
  hasNewerMessages,
} from './messageRange';

/** The page of up to 50 messages that ends with the sequence number `lastNumber`. */
function createPage(lastNumber, firstUnreadSequenceNumber = null) {
  const items = Array.from({ length: Math.min(lastNumber, 50) }, (_, index) => ({
    id: `message-${lastNumber - index}`,
    sequenceNumber: lastNumber - index,
    isOwn: false,
  }));
  return { items, nextCursor: lastNumber > 50 ? 'older' : null, firstUnreadSequenceNumber };
}

function openRange(latestPage) {
  return applyLatestPage(undefined, latestPage, true);
}

function openCachedRange(latestPage) {
  return applyLatestPage(undefined, latestPage, false);
}

/** Messages 51 to 100 of 200, of which 130 are unread. */
function openEarlierRange() {
  return appendNewerPage(openRange(createPage(200, 71)), createPage(100), 101);
}

describe('a new range', () => {
  it('is at the end when everything is read', () => {
    expect(openRange(createPage(200))).toMatchObject({ anchorSequenceNumber: null, isAtEnd: true });
  });

  it('uses the latest page when that has the first unread message', () => {
    const latestPage = createPage(200, 195);

    expect(openRange(latestPage)).toMatchObject({ anchorSequenceNumber: 195, page: latestPage });
  });

  it('waits for the page around an earlier unread message', () => {
    expect(openRange(createPage(200, 71))).toMatchObject({
      page: undefined,
      endSequenceNumber: 101,
    });
  });

  it('shows a cached page that lacks the first unread message', () => {
    const cachedPage = createPage(200, 71);

    expect(openCachedRange(cachedPage).page).toBe(cachedPage);
  });
});

describe('a refetched latest page', () => {
  it('moves a cached range to the first unread message', () => {
    const range = applyLatestPage(openCachedRange(createPage(10)), createPage(11, 11), true);

    expect(range).toMatchObject({ anchorSequenceNumber: 11, revision: 1 });
  });

  it.each([
    [3, null],
    [4, 11],
  ])('with %i new messages gives a range at its end the anchor %s', (newCount, expectedAnchor) => {
    const range = applyLatestPage(openRange(createPage(10)), createPage(10 + newCount, 11), true);

    expect(range.anchorSequenceNumber).toBe(expectedAnchor);
  });

  it('does not move a list that is scrolled up', () => {
    const scrolledRange = { ...openRange(createPage(40)), isAtEnd: false };

    const range = applyLatestPage(scrolledRange, createPage(170, 41), true);

    expect(range).toMatchObject({ page: scrolledRange.page, revision: 0 });
  });

  it('keeps the anchor while the read mark advances', () => {
    const range = applyLatestPage(openEarlierRange(), createPage(200, 80), true);

    expect(range).toMatchObject({ anchorSequenceNumber: 71, revision: 0 });
  });
});

describe('a newer page', () => {
  it('that ends just before the latest page leaves newer messages to load', () => {
    expect(hasNewerMessages(appendNewerPage(openEarlierRange(), createPage(150), 151))).toBe(true);
  });

  it('that overlaps the latest page joins it, with every message once', () => {
    const range = appendNewerPage(openRange(createPage(180, 71)), createPage(100), 101);

    const { page } = appendNewerPage(range, createPage(150), 151);

    const expectedNumbers = Array.from({ length: 130 }, (_, index) => 180 - index);
    expect(page.items.map(message => message.sequenceNumber)).toEqual(expectedNumbers);
  });
});

describe('findSeenUnreadMessage', () => {
  it.each([
    [70, undefined],
    [77, 'message-77'],
  ])('returns, after message %i was seen, %s', (seenNumber, expectedId) => {
    expect(findSeenUnreadMessage(openEarlierRange(), seenNumber)?.id).toBe(expectedId);
  });

  it('returns nothing from a cached page', () => {
    expect(findSeenUnreadMessage(openCachedRange(createPage(200, 71)), 200)).toBeUndefined();
  });
});
