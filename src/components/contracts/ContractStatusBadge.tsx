import { useTranslation } from 'react-i18next';
import type { ContractPhase } from '../../types/contracts';
import type { Tone } from '../../types/theme';
import { Badge } from '../common';

const PHASE_TONES: Record<ContractPhase, Tone> = {
  upcoming: 'info',
  active: 'success',
  ended: 'neutral',
};

type ContractStatusBadgeProps = { phase: ContractPhase };

export function ContractStatusBadge({ phase }: ContractStatusBadgeProps): React.JSX.Element {
  const { t } = useTranslation();
  return <Badge label={t(`contracts.status.${phase}`)} tone={PHASE_TONES[phase]} />;
}
