import { t } from 'i18next';
import type {
  ClassPromotion,
  ClassPromotionFields,
  ClassPromotionPlan,
} from '../../types/memberships';
import { joinDetails } from '../text';

export type PlannedClass = ClassPromotionPlan['classes'][number];

/** By class id: "stay", "leave", or `MOVE_PREFIX` and the name of the next class. */
export type ClassChoices = Record<string, string>;

type ClassMove = ClassPromotionFields['moves'][number];

type StudentGroup = { studentCount: number; sourceNames: string[] };

export type PromotionPreview = {
  /** The classes that have students afterwards. */
  classes: (StudentGroup & { name: string; isNew: boolean })[];
  leavers: StudentGroup;
  movedCount: number;
};

const MOVE_PREFIX = 'move:';

function findClass(classes: PlannedClass[], name: string): PlannedClass | undefined {
  return classes.find(item => item.name.toLowerCase() === name.toLowerCase());
}

/** Returns the suggested next class's name, as it is stored if that class exists. */
function getNextName(
  { suggestion: { nextName } }: PlannedClass,
  classes: PlannedClass[],
): string | null {
  return nextName && (findClass(classes, nextName)?.name ?? nextName);
}

export function listOccupiedClasses(classes: PlannedClass[]): PlannedClass[] {
  return classes.filter(item => item.studentCount > 0);
}

export function getSuggestedChoices(classes: PlannedClass[]): ClassChoices {
  return Object.fromEntries(
    classes.map(item => {
      const { action } = item.suggestion;
      return [item.id, action === 'move' ? MOVE_PREFIX + getNextName(item, classes) : action];
    }),
  );
}

/** The suggested class is first, and the other classes are last. */
export function listChoiceOptions(
  source: PlannedClass,
  classes: PlannedClass[],
): { value: string; label: string }[] {
  const nextName = getNextName(source, classes);
  const otherNames = classes
    .map(({ name }) => name)
    .filter(name => ![source.name, nextName].includes(name));
  const toMoveOption = (name: string): { value: string; label: string } => ({
    value: MOVE_PREFIX + name,
    label: t(findClass(classes, name) ? 'promotions.move' : 'promotions.moveToNew', { name }),
  });
  return [
    ...(nextName ? [toMoveOption(nextName)] : []),
    { value: 'leave', label: t('promotions.leave') },
    { value: 'stay', label: t('promotions.stay', { name: source.name }) },
    ...otherNames.map(toMoveOption),
  ];
}

/** Returns the class that the students of `source` are in afterwards, or null when they leave. */
function getTargetName(source: PlannedClass, choices: ClassChoices): string | null {
  const choice = choices[source.id];
  if (choice?.startsWith(MOVE_PREFIX)) {
    return choice.slice(MOVE_PREFIX.length);
  }
  return choice === 'leave' ? null : source.name;
}

export function listMoves(classes: PlannedClass[], choices: ClassChoices): ClassMove[] {
  return listOccupiedClasses(classes).flatMap(source => {
    const targetName = getTargetName(source, choices);
    return targetName === source.name
      ? []
      : { classId: source.id, version: source.version, targetName };
  });
}

function toStudentGroup(sources: PlannedClass[]): StudentGroup {
  return {
    studentCount: sources.reduce((sum, { studentCount }) => sum + studentCount, 0),
    sourceNames: sources.map(({ name }) => name),
  };
}

export function previewPromotion(classes: PlannedClass[], choices: ClassChoices): PromotionPreview {
  const sources = listOccupiedClasses(classes);
  const targetNames = new Set(sources.flatMap(source => getTargetName(source, choices) ?? []));
  const listSources = (targetName: string | null): PlannedClass[] =>
    sources.filter(source => getTargetName(source, choices) === targetName);
  const movedSources = sources.filter(
    source => ![null, source.name].includes(getTargetName(source, choices)),
  );
  return {
    classes: [...targetNames].map(name => ({
      name,
      isNew: !findClass(classes, name),
      ...toStudentGroup(listSources(name)),
    })),
    leavers: toStudentGroup(listSources(null)),
    movedCount: toStudentGroup(movedSources).studentCount,
  };
}

/** "372 students moved up · 28 left" */
export function describePromotion({ movedCount, leaverCount }: ClassPromotion): string {
  return joinDetails(
    t('promotions.movedCount', { count: movedCount }),
    t('promotions.leftCount', { total: leaverCount }),
  );
}
