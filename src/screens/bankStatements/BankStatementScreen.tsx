import { useTranslation } from 'react-i18next';
import { StatementReview } from '../../components/bankStatements/StatementReview';
import { TableQuestions } from '../../components/bankStatements/TableQuestions';
import { ScreenFallback } from '../../components/common';
import { useBankStatement } from '../../hooks/bankStatements/useBankStatements';
import type { ScreenProps } from '../../types/navigation';

export function BankStatementScreen({ route }: ScreenProps<'BankStatement'>): React.JSX.Element {
  const { t } = useTranslation();
  const statementQuery = useBankStatement(route.params.statementId);

  if (!statementQuery.data) {
    return <ScreenFallback title={t('bankStatements.statement')} query={statementQuery} />;
  }
  const statement = statementQuery.data;
  return statement.table ? (
    <TableQuestions statement={statement} table={statement.table} />
  ) : (
    <StatementReview statement={statement} />
  );
}
