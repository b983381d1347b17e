import { groupBy } from '../../common/collections.js';
import { addDays, getToday } from '../../common/dates.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { composeEndingDigest, composeLastContractMessage } from './contractMessages.js';
import type { ContractNotifier } from './contractNotifier.js';
import { CONTRACT_LIMITS } from './contracts.limits.js';
import { claimEndReminders } from './endReminders.repository.js';

/** Makes up for downtime, without reporting contracts that ended long ago. */
const ENDED_NOTICE_DAY_COUNT = 7;

export class ContractReminderService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: ContractNotifier,
  ) {}

  sendReminders(): Promise<void> {
    const today = getToday(this.dependencies);
    return this.dependencies.db.transaction().execute(async transaction => {
      await this.reportEndingContracts(transaction, today);
      await this.reportLastContracts(transaction, today);
    });
  }

  private async reportEndingContracts(transaction: Transaction, today: string): Promise<void> {
    const contracts = await claimEndReminders(transaction, 'ending', {
      firstDate: today,
      lastDate: addDays(today, CONTRACT_LIMITS.contractEndNoticeDayCount),
    });
    for (const contract of contracts) {
      await this.notifier.notifyMembers(transaction, 'contract_ending', contract);
    }
    for (const sectionContracts of groupBy(contracts, contract => contract.section).values()) {
      await this.notifier.notifyManagers(transaction, composeEndingDigest(sectionContracts));
    }
  }

  private async reportLastContracts(transaction: Transaction, today: string): Promise<void> {
    const contracts = await claimEndReminders(transaction, 'ended', {
      firstDate: addDays(today, -ENDED_NOTICE_DAY_COUNT),
      lastDate: addDays(today, -1),
    });
    for (const contract of contracts) {
      await this.notifier.notifyManagers(transaction, composeLastContractMessage(contract));
    }
  }
}
