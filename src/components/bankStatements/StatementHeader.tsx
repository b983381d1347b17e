import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteStatement } from '../../hooks/bankStatements/useStatementMutations';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { BankStatement } from '../../types/bankStatements';
import { formatPeriod } from '../../utils/bankStatements/statements';
import { closeScreen } from '../../utils/navigation';
import { joinDetails } from '../../utils/text';
import { RemoveButton, ScreenHeader } from '../common';

type StatementHeaderProps = { statement: BankStatement };

export function StatementHeader({ statement }: StatementHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const deleteStatement = useDeleteStatement(statement.id);

  return (
    <ScreenHeader
      title={t('bankStatements.statement')}
      subtitle={joinDetails(
        t(`sections.${statement.section}`),
        formatPeriod(statement, calendar) ?? statement.fileName,
      )}
      action={
        statement.canDelete && (
          <RemoveButton
            label={t('bankStatements.remove.confirmLabel')}
            dialog={t('bankStatements.remove', { returnObjects: true })}
            onRemove={() => deleteStatement.mutateAsync().then(() => closeScreen(navigation))}
          />
        )
      }
    />
  );
}
