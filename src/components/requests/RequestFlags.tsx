import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { ServiceRequest } from '../../types/requests';
import { describeDelay, isLate, needsWork } from '../../utils/requests/priorities';
import { Badge } from '../common';

type RequestFlagsProps = { request: ServiceRequest; nowMs: number };

/** What sets a request apart for those who work on it. Renders nothing for an ordinary one. */
export function RequestFlags({ request, nowMs }: RequestFlagsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { isFollowUp, isDuplicate, dueAt } = request;
  const isUrgent = request.isUrgent && needsWork(request);
  const hasDelay = isLate(request, nowMs);

  if (!isUrgent && !hasDelay && !isFollowUp && !isDuplicate) {
    return null;
  }
  return (
    <View style={styles.row}>
      {isUrgent && <Badge label={t('requests.flags.urgent')} tone="danger" />}
      {hasDelay && <Badge label={describeDelay(dueAt, nowMs)} tone="danger" />}
      {isFollowUp && <Badge label={t('requests.flags.followUp')} tone="warning" />}
      {isDuplicate && <Badge label={t('requests.flags.duplicate')} tone="neutral" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
