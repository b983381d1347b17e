import { groupBy } from '../../../common/collections.js';
import type { SchoolClass } from '../classes/classes.schemas.js';
import type { PromotionSuggestion } from './promotions.schemas.js';

/** `target` is null when the students leave the school. */
export type ClassMove = { source: SchoolClass; target: SchoolClass | null };

/** The thread and announcements of `classId` pass to `successorId`, or to no class when it is null. */
export type ClassSuccession = { classId: string; successorId: string | null };

// The first number of a name, unless it has more than two digits, as "2027" or "Room 101" have.
const YEAR_PATTERN = /(?<=^\D*)\d{1,2}(?!\d)/;

function findYear(className: string): number | null {
  const match = YEAR_PATTERN.exec(className);
  return match && Number(match[0]);
}

function suggestPromotion(className: string, lastYear: number): PromotionSuggestion {
  const year = findYear(className);
  if (year === null) {
    return { action: 'stay', nextName: null };
  }
  return {
    action: year === lastYear ? 'leave' : 'move',
    nextName: className.replace(YEAR_PATTERN, ({ length }) =>
      String(year + 1).padStart(length, '0'),
    ),
  };
}

/** "5B" moves to "6B", the highest year leaves, and a class without a year stays. */
export function addSuggestions<Item extends { name: string }>(
  classes: Item[],
): (Item & { suggestion: PromotionSuggestion })[] {
  const lastYear = Math.max(...classes.flatMap(({ name }) => findYear(name) ?? []));
  return classes.map(item => ({ ...item, suggestion: suggestPromotion(item.name, lastYear) }));
}

/**
 * A class's history follows its students, so that next year's families cannot read it. Of classes
 * that merge, the one that stays keeps its history, or else the largest.
 */
export function listSuccessions(moves: ClassMove[]): ClassSuccession[] {
  const occupiedMoves = moves.filter(({ source }) => source.studentCount > 0);
  const sourceIds = new Set(occupiedMoves.map(({ source }) => source.id));
  const arrivals = occupiedMoves
    .flatMap(({ source, target }) => (target ? { source, target } : []))
    .filter(({ target }) => target.studentCount === 0 || sourceIds.has(target.id))
    .toSorted((left, right) => right.source.studentCount - left.source.studentCount);
  const successorIds = new Map(
    [...groupBy(arrivals, ({ target }) => target.id)].map(([targetId, [largest]]) => [
      largest.source.id,
      targetId,
    ]),
  );
  return [...new Set([...sourceIds, ...successorIds.values()])].map(classId => ({
    classId,
    successorId: successorIds.get(classId) ?? null,
  }));
}
