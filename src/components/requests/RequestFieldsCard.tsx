import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import type { RequestDetail } from '../../types/requests';
import { getAccountKind } from '../../utils/memberships/memberships';
import { isAwaitingFulfilment, isLate } from '../../utils/requests/priorities';
import { getFreeText, listFieldRows } from '../../utils/requests/requestDetails';
import { AppText, Card, DetailRow, Divider } from '../common';
import { PhotoStrip } from '../files/PhotoStrip';
import { RequestFlags } from './RequestFlags';
import { StatusHeading } from './StatusHeading';

type RequestFieldsCardProps = { request: RequestDetail };

export function RequestFieldsCard({ request }: RequestFieldsCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const nowMs = useCurrentTime();
  const { isOwn, authorName, section, billingAccountName, propertyLabel, photos } = request;
  const freeText = getFreeText(request);
  const fieldRows = listFieldRows(request, calendar);
  const isAddressInFields = fieldRows.some(([, value]) => value === propertyLabel);
  // A target is no promise to the author, so only those who work on the request see it.
  const showsPriority = !isOwn || request.actions.includes('assign');

  return (
    <Card>
      <StatusHeading title={t('requests.details')} status={isOwn ? null : request.status}>
        {showsPriority && <RequestFlags request={request} nowMs={nowMs} />}
      </StatusHeading>
      {showsPriority && isAwaitingFulfilment(request) && (
        <DetailRow
          label={t('requests.due.label')}
          value={calendar.formatDayAndTime(request.dueAt)}
          valueColor={isLate(request, nowMs) ? 'danger' : undefined}
        />
      )}
      {!isOwn && (
        <DetailRow label={t('requests.fields.author')} value={authorName ?? t('requests.guest')} />
      )}
      <DetailRow
        label={t(`requests.fields.${getAccountKind(section)}`)}
        value={billingAccountName}
      />
      {!isAddressInFields && (
        <DetailRow label={t('requests.fields.address')} value={propertyLabel} />
      )}
      {fieldRows.map(([label, value]) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
      {freeText !== null && (
        <>
          <Divider />
          <AppText selectable>{freeText}</AppText>
        </>
      )}
      {photos.length > 0 && <PhotoStrip paths={photos} />}
    </Card>
  );
}
