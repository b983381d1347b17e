import { useTranslation } from 'react-i18next';
import type { BankStatement } from '../../types/bankStatements';
import { Card, DetailRow } from '../common';

const COUNT_NAMES = ['outgoingCount', 'pendingCount', 'otherCurrencyCount'] as const;

type IgnoredEntriesCardProps = { statement: BankStatement };

/** Counts the entries that cannot be payments. The server keeps nothing else of them. */
export function IgnoredEntriesCard({
  statement,
}: IgnoredEntriesCardProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const countNames = COUNT_NAMES.filter(name => statement[name] > 0);

  if (countNames.length === 0) {
    return null;
  }
  return (
    <Card title={t('bankStatements.ignored.title')}>
      {countNames.map(name => (
        <DetailRow
          key={name}
          label={t(`bankStatements.ignored.${name}`)}
          value={t('bankStatements.ignored.count', { count: statement[name] })}
        />
      ))}
    </Card>
  );
}
