import { groupBy } from '../../common/collections.js';
import { ValidationError } from '../../common/errors.js';
import { PREVIEW_MAX_CHANGE_COUNT } from './imports.limits.js';
import type {
  Decision,
  DecisionAction,
  DecisionAnswer,
  DecisionGroup,
  DecisionKind,
} from './imports.schemas.js';

/** The actions other than "skip", by the kind and key of their decision. */
export type DecisionActions = Record<string, DecisionAction>;

function listActions(kind: DecisionKind): DecisionAction[] {
  return kind === 'similar_id' ? ['skip', 'merge', 'apply'] : ['skip', 'apply'];
}

export function assertValidAnswer({ kind, action }: DecisionAnswer): void {
  if (!listActions(kind).includes(action)) {
    const message = `Action "${action}" does not apply to kind "${kind}"`;
    throw new ValidationError({ action: { code: 'invalid', message } });
  }
}

/** Collects what an import does only when the manager chooses to. */
export class DecisionList {
  private readonly entries: { kind: DecisionKind; decision: Decision }[] = [];

  /** `answer` overrides `storedActions`. */
  constructor(
    private readonly storedActions: DecisionActions,
    private readonly answer?: DecisionAnswer,
  ) {}

  /** Adds a decision about `subject`, and returns the manager's action for it. */
  addDecision(kind: DecisionKind, subject: Omit<Decision, 'key' | 'action'>): DecisionAction {
    const { answer } = this;
    const key = [subject.record.rowNumber, subject.email].filter(Boolean).join(' ');
    const isAnswered = answer?.kind === kind && (answer.key === undefined || answer.key === key);
    const action = isAnswered ? answer.action : (this.storedActions[`${kind} ${key}`] ?? 'skip');
    this.entries.push({ kind, decision: { ...subject, key, action } });
    return action;
  }

  getActions(): DecisionActions {
    return Object.fromEntries(
      this.entries
        .filter(({ decision }) => decision.action !== 'skip')
        .map(({ kind, decision }) => [`${kind} ${decision.key}`, decision.action]),
    );
  }

  listGroups(): DecisionGroup[] {
    return [...groupBy(this.entries, entry => entry.kind)].map(([kind, entries]) => {
      const actions = listActions(kind);
      const decisions = entries.map(entry => entry.decision);
      return {
        kind,
        actions,
        decisionCount: decisions.length,
        commonAction: actions.find(action => decisions.every(item => item.action === action)),
        decisions: decisions
          .toSorted((left, right) => left.record.rowNumber - right.record.rowNumber)
          .slice(0, PREVIEW_MAX_CHANGE_COUNT),
      };
    });
  }
}
