import { useReceivables } from '../../../hooks/billing/collection/useReceivables';
import type { Receivables } from '../../../types/collection';
import { ScreenFallback } from '../../common';

type ReceivablesLoaderProps = {
  accountId: string;
  title: string;
  renderForm: (receivables: Receivables) => React.JSX.Element;
};

/** Mounts a form only when its default values have loaded. */
export function ReceivablesLoader({
  accountId,
  title,
  renderForm,
}: ReceivablesLoaderProps): React.JSX.Element {
  const query = useReceivables(accountId);
  return query.data ? renderForm(query.data) : <ScreenFallback title={title} query={query} />;
}
