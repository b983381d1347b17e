import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useClampedLineCount } from '../../hooks/common/useClampedLineCount';
import type { ServiceRequest } from '../../types/requests';
import {
  describeAuthor,
  describePass,
  formatEventTime,
  formatRequestReference,
  isPassUsable,
} from '../../utils/requests/requests';
import { getFirstName, joinDetails } from '../../utils/text';
import { AppText, Card, Divider, UnreadBadge } from '../common';
import { RequestStatusBadge } from './RequestStatusBadge';
import { RequestSummary } from './RequestSummary';

type RequestCardProps = {
  request: ServiceRequest;
  /** Selects the details under the summary. */
  audience?: 'author' | 'assignee' | 'staff';
  unreadCount?: number;
  onPress?: () => void;
};

export function RequestCard({
  request,
  audience = 'author',
  unreadCount = 0,
  onPress,
}: RequestCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { number, section, billingAccountName, assigneeName, pass } = request;
  const studentName = section === 'school' ? getFirstName(billingAccountName ?? '') : null;
  const creationTime = formatEventTime(request.createdAt, calendar);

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
      <View style={styles.details}>
        {audience === 'author' ? (
          <DetailLine
            text={joinDetails(studentName, formatRequestReference(request))}
            value={pass ? describePass(pass) : creationTime}
            isValueEmphasized={pass !== null && isPassUsable(pass)}
          />
        ) : (
          <DetailLine
            text={describeAuthor(request)}
            value={t('requests.shortNumber', { number })}
          />
        )}
        {audience === 'staff' && (
          <DetailLine
            text={
              assigneeName
                ? t('requests.assignedTo', { name: assigneeName })
                : t('requests.unassigned')
            }
            value={creationTime}
          />
        )}
      </View>
    </Card>
  );
}

type DetailLineProps = { text: string; value: string; isValueEmphasized?: boolean };

function DetailLine({ text, value, isValueEmphasized }: DetailLineProps): React.JSX.Element {
  const lineCount = useClampedLineCount();
  return (
    <View style={styles.line}>
      <AppText
        variant="caption"
        color="mutedText"
        numberOfLines={lineCount}
        style={styles.lineText}
      >
        {text}
      </AppText>
      <AppText
        variant={isValueEmphasized ? 'captionStrong' : 'caption'}
        color={isValueEmphasized ? 'link' : 'mutedText'}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { gap: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.sm },
  lineText: { flex: 1 },
});
