import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { ReportedListing } from '../../types/listings';
import { getDisplayStatus } from '../../utils/listings/listings';
import { joinDetails } from '../../utils/text';
import { AppText, Avatar, Badge, Button, ButtonRow, Card, ListRow, Quote } from '../common';
import { ApproveListingButton } from './ApproveListingButton';

type ReportedListingCardProps = { listing: ReportedListing; onTakeDown: () => void };

/** Shows the whole description, because a manager cannot open a listing that is archived. */
export function ReportedListingCard({
  listing,
  onTakeDown,
}: ReportedListingCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isOnline = useIsOnline();
  const isOwn = useCurrentUser().id === listing.expertId;
  const { takenDownAt, takedownReason, reportCount } = listing;
  const expertName = listing.expertName ?? t('sections.expert');
  const reasons = listing.reportReasons.map(reason => t(`listingReports.reasons.${reason}`));
  const summary = takenDownAt
    ? joinDetails(
        t('listingReports.takenDownOn', { date: calendar.formatShortDate(takenDownAt) }),
        takedownReason,
      )
    : t('listingReports.reportedAs', { reasons: reasons.join(', ') });

  return (
    <View role="group" aria-label={listing.title}>
      <Card>
        <ListRow
          isClamped
          leading={<Avatar name={expertName} />}
          title={expertName}
          subtitle={listing.field}
          trailing={
            reportCount > 0 && (
              <Badge tone="warning" label={t('listingReports.count', { count: reportCount })} />
            )
          }
        />
        <Quote>
          <AppText variant="cardTitle">{listing.title}</AppText>
          <AppText>{listing.description}</AppText>
        </Quote>
        <AppText variant="captionMedium">{summary}</AppText>
        {getDisplayStatus(listing) === 'archived' && (
          <AppText variant="caption" color="mutedText">
            {t('listingReports.archived')}
          </AppText>
        )}
        {isOwn && (
          <AppText variant="caption" color="mutedText">
            {t('listingReports.ownListing')}
          </AppText>
        )}
        <ButtonRow>
          {!isOwn && (
            <ApproveListingButton
              listingId={listing.id}
              approval={takenDownAt ? 'reinstate' : 'dismiss'}
            />
          )}
          {!takenDownAt && (
            <Button
              variant="destructive"
              label={t('listingReports.takeDown.label')}
              isDisabled={!isOnline}
              onPress={onTakeDown}
            />
          )}
        </ButtonRow>
      </Card>
    </View>
  );
}
