import { getSuggestedChoices, listChoiceOptions, listMoves, previewPromotion } from './promotions';

function createClass(name, studentCount, action, nextName) {
  const suggestion = { action, nextName };
  return { id: name, name, studentCount, version: 1, mentorId: null, mentorName: null, suggestion };
}

const CLASSES = [
  createClass('1A', 0, 'move', '2A'),
  createClass('2A', 15, 'move', '3A'),
  createClass('5b', 20, 'move', '6b'),
  createClass('6B', 24, 'leave', '7B'),
  createClass('Reception', 9, 'stay', null),
];
const SUGGESTED_CHOICES = getSuggestedChoices(CLASSES);

it('sends no move for an empty class or one that stays', () => {
  expect(listMoves(CLASSES, SUGGESTED_CHOICES)).toEqual([
    { classId: '2A', version: 1, targetName: '3A' },
    { classId: '5b', version: 1, targetName: '6B' },
    { classId: '6B', version: 1, targetName: null },
  ]);
});

it('previews the classes and the leavers', () => {
  expect(previewPromotion(CLASSES, SUGGESTED_CHOICES)).toEqual({
    classes: [
      { name: '3A', isNew: true, studentCount: 15, sourceNames: ['2A'] },
      { name: '6B', isNew: false, studentCount: 20, sourceNames: ['5b'] },
      { name: 'Reception', isNew: false, studentCount: 9, sourceNames: ['Reception'] },
    ],
    leavers: { studentCount: 24, sourceNames: ['6B'] },
    movedCount: 35,
  });
});

it('adds the students who stay to those who join their class', () => {
  const preview = previewPromotion(CLASSES, { ...SUGGESTED_CHOICES, '6B': 'stay' });

  expect(preview.classes).toContainEqual({
    name: '6B',
    isNew: false,
    studentCount: 44,
    sourceNames: ['5b', '6B'],
  });
});

it('offers the next class once, and never the class itself as a target', () => {
  const values = listChoiceOptions(CLASSES[2], CLASSES).map(option => option.value);

  expect(values).toEqual(['move:6B', 'leave', 'stay', 'move:1A', 'move:2A', 'move:Reception']);
});
