import { useTranslation } from 'react-i18next';
import { REQUEST_STATUS_TONES } from '../../config/requestTypes';
import type { RequestStatus } from '../../types/requests';
import { Badge } from '../common';

type RequestStatusBadgeProps = { status: RequestStatus };

export function RequestStatusBadge({ status }: RequestStatusBadgeProps): React.JSX.Element {
  const { t } = useTranslation();
  return <Badge label={t(`requests.status.${status}`)} tone={REQUEST_STATUS_TONES[status]} />;
}
