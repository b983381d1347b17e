import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { BankStatement } from '../../types/bankStatements';
import { Banner } from '../common';

type StatementNoticesProps = { statement: BankStatement };

export function StatementNotices({ statement }: StatementNoticesProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const { status, warnings, matchedCount, duplicateCount, otherCurrencyCount } = statement;

  return (
    <>
      {status === 'failed' && matchedCount > 0 && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={t('bankStatements.failedTitle')}
          message={t('bankStatements.failedMessage')}
        />
      )}
      {warnings.map(warning => (
        <Banner
          key={warning}
          icon={TriangleAlert}
          tone="warning"
          message={t(`bankStatements.warnings.${warning}`)}
        />
      ))}
      {otherCurrencyCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={t('bankStatements.otherCurrency', { count: otherCurrencyCount, currency })}
        />
      )}
      {duplicateCount > 0 && (
        <Banner
          icon={Info}
          tone="info"
          message={t('bankStatements.duplicates', { count: duplicateCount })}
        />
      )}
    </>
  );
}
