import { t } from 'i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { GatePass } from '../../../types/requests';
import type { Tone } from '../../../types/theme';
import type { DistrictCalendar } from '../../../utils/dates';
import { describeAuthor, getVisitorLabel, isPassUsable } from '../../../utils/requests/requests';
import { Badge, Card } from '../../common';
import { SummaryRow } from '../SummaryRow';

/** "All day", "10:00–12:00", or one end of a pass that crosses midnight. */
function formatTodaysHours(
  { kind, validFrom, validTo }: GatePass,
  calendar: DistrictCalendar,
): string {
  const start = calendar.formatTime(validFrom);
  const end = calendar.formatTime(validTo);
  if (kind === 'guest') {
    return t('passes.gate.allDay');
  }
  if (calendar.countDaysUntil(validFrom) < 0) {
    return t('passes.gate.until', { time: end });
  }
  return calendar.countDaysUntil(validTo) > 0
    ? t('passes.gate.from', { time: start })
    : `${start}–${end}`;
}

function getBadge(pass: GatePass, calendar: DistrictCalendar): { label: string; tone: Tone } {
  if (!isPassUsable(pass)) {
    const status = pass.isRevoked ? 'revoked' : 'expired';
    return { label: t(`passes.verdicts.${status}.title`), tone: 'danger' };
  }
  if (pass.checkedInAt) {
    const time = calendar.formatTime(pass.checkedInAt);
    return { label: t('passes.gate.inAt', { time }), tone: 'success' };
  }
  return { label: formatTodaysHours(pass, calendar), tone: 'info' };
}

type VisitorCardProps = { pass: GatePass; onPress: () => void };

export function VisitorCard({ pass, onPress }: VisitorCardProps): React.JSX.Element {
  const calendar = useCalendar();
  return (
    <Card onPress={onPress}>
      <SummaryRow
        type={`${pass.kind}_pass`}
        title={getVisitorLabel(pass)}
        description={describeAuthor(pass)}
        badge={<Badge {...getBadge(pass, calendar)} />}
      />
    </Card>
  );
}
