import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { RequestEvent } from '../../types/requests';
import { formatEventTime } from '../../utils/requests/requests';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common';

type RequestCommentProps = {
  /** A comment or a staff note. */
  comment: Pick<RequestEvent, 'text' | 'isOwn' | 'actorName' | 'createdAt'>;
};

export function RequestComment({ comment }: RequestCommentProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const actorName = comment.isOwn ? t('requests.you') : (comment.actorName ?? t('requests.guest'));
  return (
    <View style={styles.comment}>
      <AppText selectable>{comment.text}</AppText>
      <AppText variant="caption" color="mutedText">
        {joinDetails(actorName, formatEventTime(comment.createdAt, calendar))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { gap: 2 },
});
