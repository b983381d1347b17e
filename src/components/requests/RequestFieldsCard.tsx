import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { RequestDetail } from '../../types/requests';
import { getAccountKind } from '../../utils/memberships/memberships';
import { getFreeText, listFieldRows } from '../../utils/requests/requestDetails';
import { AppText, Card, DetailRow, Divider } from '../common';
import { PhotoStrip } from '../files/PhotoStrip';
import { StatusHeading } from './StatusHeading';

type RequestFieldsCardProps = { request: RequestDetail };

export function RequestFieldsCard({ request }: RequestFieldsCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { isOwn, authorName, section, billingAccountName, propertyLabel, photos } = request;
  const freeText = getFreeText(request);

  return (
    <Card>
      <StatusHeading title={t('requests.details')} status={isOwn ? null : request.status} />
      {!isOwn && (
        <DetailRow label={t('requests.fields.author')} value={authorName ?? t('requests.guest')} />
      )}
      <DetailRow
        label={t(`requests.fields.${getAccountKind(section)}`)}
        value={billingAccountName}
      />
      <DetailRow label={t('requests.fields.address')} value={propertyLabel} />
      {listFieldRows(request, calendar).map(([label, value]) => (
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
