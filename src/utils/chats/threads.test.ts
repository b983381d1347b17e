import '../../config/i18n';
import { DistrictCalendar } from '../dates';
import { describeThread, formatLastMessage, formatLastMessageTime } from './threads';

function createThread(overrides = {}, lastMessage = {}) {
  return {
    kind: 'admin',
    isOwner: false,
    title: null,
    contactName: 'Elena Novak',
    ownerMemberships: [],
    lastMessage: { senderName: 'Elena Novak', text: 'Good\nmorning', ...lastMessage },
    ...overrides,
  };
}

describe('describeThread', () => {
  it("names all of a parent's children", () => {
    const ownerMemberships = [
      { role: 'parent', billingAccountName: 'Mia Novak', className: '5B' },
      { role: 'parent', billingAccountName: 'Leo Novak', className: null },
    ];

    expect(describeThread(createThread({ ownerMemberships })).subtitle).toBe(
      'Parent of Mia Novak · 5B and Leo Novak',
    );
  });

  it('names a guest by number', () => {
    const thread = createThread({ kind: 'support', contactName: null, guestNumber: 57 });

    expect(describeThread(thread)).toEqual({ title: 'Guest 57', subtitle: 'Support chat' });
  });
});

describe('formatLastMessage in an inbox', () => {
  it.each([
    [{}, 'Good morning'],
    [{ isOwn: true }, 'You: Good morning'],
    [{ senderName: 'Hanna Berg' }, 'Hanna: Good morning'],
    [{ text: '' }, 'Photo'],
    [{ text: '', isRemoved: true }, 'Message removed'],
  ])('formats %j as "%s"', (lastMessage, expectedText) => {
    expect(formatLastMessage(createThread({}, lastMessage))).toBe(expectedText);
  });
});

describe('formatLastMessageTime', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    ['2027-01-07T23:30:00Z', '00:30'],
    ['2027-01-02T12:00:00Z', 'Sat'],
    ['2027-01-01T12:00:00Z', '1 Jan'],
  ])('formats %s as "%s" on 8 January in Berlin', (timestamp, expectedText) => {
    jest.useFakeTimers({ now: new Date('2027-01-08T09:00:00Z') });

    expect(formatLastMessageTime(new DistrictCalendar('Europe/Berlin'), timestamp)).toBe(
      expectedText,
    );
  });
});
