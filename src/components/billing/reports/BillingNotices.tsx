import type { BillingSection } from '../../../types/billing';
import { useBankStatementNotice } from '../../bankStatements/useBankStatementNotice';
import { MenuCard } from '../../common';
import { useUnjoinedNotice } from '../unjoined/useUnjoinedNotice';

type BillingNoticesProps = { section: BillingSection };

/** One row for each matter that the manager should know of. Renders nothing when there is none. */
export function BillingNotices({ section }: BillingNoticesProps): React.JSX.Element | null {
  const notices = [useBankStatementNotice(section), useUnjoinedNotice(section)].filter(
    notice => notice !== undefined,
  );
  return notices.length > 0 ? <MenuCard items={notices} /> : null;
}
