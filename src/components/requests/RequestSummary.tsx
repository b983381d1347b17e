import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { RequestContent } from '../../types/requests';
import { describeRequest } from '../../utils/requests/requests';
import { SummaryRow } from './SummaryRow';

type RequestSummaryProps = { content: RequestContent; badge: ReactNode };

export function RequestSummary({ content, badge }: RequestSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return (
    <SummaryRow
      type={content.type}
      title={t(`requests.types.${content.type}`)}
      description={describeRequest(content, calendar)}
      badge={badge}
    />
  );
}
