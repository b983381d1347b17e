import type { Dependencies } from '../../../dependencies.js';
import {
  deleteColumnChoices,
  findColumnChoice,
  saveColumnChoice,
  type ChoiceKey,
} from './columnChoices.repository.js';
import type { ConfirmedColumnChoice } from './columns.schemas.js';

/** Gives other modules the column mappings that managers have confirmed. */
export class ColumnChoiceService {
  constructor(private readonly dependencies: Dependencies) {}

  findChoice(key: ChoiceKey): Promise<ConfirmedColumnChoice | null> {
    return findColumnChoice(this.dependencies.db, key);
  }

  saveChoice(key: ChoiceKey, choice: ConfirmedColumnChoice): Promise<void> {
    return saveColumnChoice(this.dependencies.db, key, choice);
  }

  deleteChoices(key: Omit<ChoiceKey, 'columns'>): Promise<void> {
    return deleteColumnChoices(this.dependencies.db, key);
  }
}
