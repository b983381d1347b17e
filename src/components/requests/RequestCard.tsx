import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { ServiceRequest } from '../../types/requests';
import {
  describePass,
  formatEventTime,
  formatRequestReference,
  isPassUsable,
} from '../../utils/requests/requests';
import { getFirstName, joinDetails } from '../../utils/text';
import { Card, Divider, UnreadBadge } from '../common';
import { DetailLine } from './DetailLine';
import { RequestStatusBadge } from './RequestStatusBadge';
import { RequestSummary } from './RequestSummary';

type RequestCardProps = {
  request: ServiceRequest;
  unreadCount?: number;
  onPress?: () => void;
};

/** A request as its author sees it. */
export function RequestCard({
  request,
  unreadCount = 0,
  onPress,
}: RequestCardProps): React.JSX.Element {
  const calendar = useCalendar();
  const { section, billingAccountName, pass } = request;
  const studentName = section === 'school' ? getFirstName(billingAccountName ?? '') : null;

  return (
    <Card onPress={onPress} style={styles.card}>
      <RequestSummary
        content={request}
        badge={
          <View style={styles.badges}>
            <UnreadBadge count={unreadCount} />
            <RequestStatusBadge status={request.status} />
          </View>
        }
      />
      <Divider />
      <DetailLine
        text={joinDetails(studentName, formatRequestReference(request))}
        value={pass ? describePass(pass) : formatEventTime(request.createdAt, calendar)}
        isValueEmphasized={pass !== null && isPassUsable(pass)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
