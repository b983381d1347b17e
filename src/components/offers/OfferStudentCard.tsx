import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { OfferStudent } from '../../types/offers';
import { describeResponder } from '../../utils/offers/offers';
import { joinDetails } from '../../utils/text';
import { Badge, Card, ListRow } from '../common';
import { STUDENT_STATUS_TONES } from './offerAppearance';

type OfferStudentCardProps = { student: OfferStudent; showsStatus: boolean; onPress: () => void };

export function OfferStudentCard({
  student,
  showsStatus,
  onPress,
}: OfferStudentCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const responderText = describeResponder(student, useCalendar());
  const { name, className, hasPayer, status } = student;

  return (
    <Card onPress={onPress}>
      <ListRow
        title={name}
        subtitle={joinDetails(className, responderText, hasPayer ? null : t('offers.noPayer'))}
        trailing={
          showsStatus && (
            <Badge
              label={t(`offers.studentStatuses.${status}`)}
              tone={STUDENT_STATUS_TONES[status]}
            />
          )
        }
      />
    </Card>
  );
}
