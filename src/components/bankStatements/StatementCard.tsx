import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { BankStatement } from '../../types/bankStatements';
import { countWaitingTransfers, formatPeriod } from '../../utils/bankStatements/statements';
import { joinDetails } from '../../utils/text';
import { Amount, Badge, Card, ListRow } from '../common';

type StatementCardProps = { statement: BankStatement; onPress: () => void };

export function StatementCard({ statement, onPress }: StatementCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const waitingCount = countWaitingTransfers(statement);

  return (
    <Card onPress={onPress}>
      <ListRow
        isClamped
        title={formatPeriod(statement, calendar) ?? t('bankStatements.statement')}
        subtitle={joinDetails(
          t('bankStatements.transferCount', { count: statement.transferCount }),
          statement.fileName,
        )}
        trailing={
          <>
            <Amount
              amount={statement.transferTotal}
              currency={currency}
              variant="button"
              color="link"
            />
            <Badge
              tone={waitingCount > 0 ? 'warning' : 'success'}
              label={t('bankStatements.badge', { count: waitingCount })}
            />
          </>
        }
      />
    </Card>
  );
}
