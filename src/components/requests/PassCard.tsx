import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REQUEST_TYPE_APPEARANCE } from '../../config/requestTypes';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { Pass } from '../../types/requests';
import { formatPassValidity, isPassUsable } from '../../utils/requests/requests';
import { joinDetails } from '../../utils/text';
import { AppText, Banner, Icon, SummaryCard } from '../common';

type PassCardProps = { pass: Pass };

export function PassCard({ pass }: PassCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { kind, code, plate, guestName, isRevoked, checkedInAt } = pass;

  if (!isPassUsable(pass)) {
    return (
      <Banner
        icon={TicketX}
        tone={isRevoked ? 'danger' : 'neutral'}
        title={t(isRevoked ? 'passes.revokedTitle' : 'passes.expiredTitle')}
        message={t('passes.unusableMessage', { code })}
      />
    );
  }
  return (
    <SummaryCard
      title={t('passes.code')}
      caption={joinDetails(plate, guestName, formatPassValidity(pass, calendar))}
      notes={
        checkedInAt ? [t('passes.gate.arrivedAt', { time: calendar.formatTime(checkedInAt) })] : []
      }
    >
      <View style={styles.row}>
        <AppText
          selectable
          variant="display"
          color="onPrimary"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.code}
        >
          {code}
        </AppText>
        <Icon icon={REQUEST_TYPE_APPEARANCE[`${kind}_pass`].icon} color="onPrimary" size={38} />
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  code: { flex: 1, letterSpacing: 4 },
});
