import Send from 'lucide-react-native/icons/send';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, radius, sizes, spacing } from '../../config/theme';
import type { RequestEvent } from '../../types/requests';
import { AppText, Avatar, Card, Divider, Icon, ListRow, Touchable } from '../common';
import { RequestComment } from './RequestComment';

type RequestConversationProps = {
  /** Heads the card unless it is null. */
  assigneeName: string | null;
  comments: RequestEvent[];
  onAddComment: () => void;
};

export function RequestConversation({
  assigneeName,
  comments,
  onAddComment,
}: RequestConversationProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasAssignee = assigneeName !== null;

  return (
    <>
      {(hasAssignee || comments.length > 0) && (
        <Card title={hasAssignee ? undefined : t('requests.comments')}>
          {hasAssignee && (
            <ListRow
              leading={<Avatar name={assigneeName} />}
              title={assigneeName}
              subtitle={t('requests.assignee')}
            />
          )}
          {comments.map((comment, index) => (
            <Fragment key={comment.id}>
              {(hasAssignee || index > 0) && <Divider />}
              <RequestComment comment={comment} />
            </Fragment>
          ))}
        </Card>
      )}
      <Touchable onPress={() => onAddComment()} style={styles.addButton}>
        <AppText variant="bodyLarge" color="mutedText" style={styles.addLabel}>
          {t('requests.comment.title')}
        </AppText>
        <Icon icon={Send} color="mutedText" size={18} />
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  addLabel: { flex: 1 },
}));
