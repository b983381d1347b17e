import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { PassVerification } from '../../types/requests';
import { describeAuthor, formatPassValidity } from '../../utils/requests/requests';
import { joinDetails } from '../../utils/text';
import { AppText, Card, DetailRow, StatusCard } from '../common';

const VERDICT_APPEARANCE = {
  valid: { icon: ShieldCheck, tone: 'success' },
  not_yet_valid: { icon: Clock, tone: 'warning' },
  expired: { icon: ShieldOff, tone: 'danger' },
  revoked: { icon: ShieldX, tone: 'danger' },
  unknown: { icon: ShieldQuestionMark, tone: 'neutral' },
} as const;

export function PassVerdict({ status, pass }: PassVerification): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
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
          <DetailRow label={t('requests.fields.author')} value={describeAuthor(pass)} />
        </Card>
      )}
    </>
  );
}
