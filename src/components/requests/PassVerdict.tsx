import type { UseQueryResult } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { PassVerification } from '../../types/requests';
import { describeAuthor, formatEventTime, formatPassValidity } from '../../utils/requests/requests';
import { joinDetails } from '../../utils/text';
import { AppText, Card, DetailRow, QueryFallback, StatusCard } from '../common';

const VERDICT_APPEARANCE = {
  valid: { icon: ShieldCheck, tone: 'success' },
  not_yet_valid: { icon: Clock, tone: 'warning' },
  expired: { icon: ShieldOff, tone: 'danger' },
  revoked: { icon: ShieldX, tone: 'danger' },
  unknown: { icon: ShieldQuestionMark, tone: 'neutral' },
} as const;

const SKELETON_BLOCK_HEIGHTS = [180, 160];

type PassVerdictProps = { query: UseQueryResult<PassVerification> };

export function PassVerdict({ query }: PassVerdictProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  // After a failed refetch, the pass may have changed.
  const verification = query.isSuccess ? query.data : undefined;
  useAnnouncement(verification && t(`passes.verdicts.${verification.status}.title`));

  if (!verification) {
    return <QueryFallback query={query} blockHeights={SKELETON_BLOCK_HEIGHTS} />;
  }
  const { status, pass } = verification;
  const appearance = VERDICT_APPEARANCE[status];
  return (
    <>
      <StatusCard {...appearance}>
        <AppText role="heading" variant="title" color={appearance.tone} align="center">
          {t(`passes.verdicts.${status}.title`)}
        </AppText>
        <AppText color="mutedText" align="center">
          {t(`passes.verdicts.${status}.message`)}
        </AppText>
      </StatusCard>
      {pass && (
        <Card
          title={joinDetails(t(`requests.types.${pass.kind}_pass`), t(`sections.${pass.section}`))}
        >
          <DetailRow label={t('requests.fields.plate')} value={pass.plate} />
          <DetailRow label={t('requests.fields.guestName')} value={pass.guestName} />
          <DetailRow label={t('passes.validity')} value={formatPassValidity(pass, calendar)} />
          <DetailRow label={t('passes.code')} value={pass.code} />
          <DetailRow label={t('passes.gate.host')} value={describeAuthor(pass)} />
          <DetailRow
            label={t('passes.gate.checkedIn')}
            value={pass.checkedInAt && formatEventTime(pass.checkedInAt, calendar)}
            valueColor="success"
          />
        </Card>
      )}
    </>
  );
}
