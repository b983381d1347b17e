import { useTranslation } from 'react-i18next';
import type { ContractStatus } from '../../types/contracts';
import { Badge } from '../common';

type ContractStatusBadgeProps = { status: ContractStatus };

export function ContractStatusBadge({ status }: ContractStatusBadgeProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`contracts.status.${status}`)}
      tone={status === 'active' ? 'success' : 'neutral'}
    />
  );
}
