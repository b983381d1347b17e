import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { ReportedMessage } from '../../types/chats';
import { joinDetails } from '../../utils/text';
import { AppText, Avatar, Badge, Card, ListRow, Quote } from '../common';
import { PhotoStrip } from '../files/PhotoStrip';

type ReportedMessageCardProps = PropsWithChildren<{ message: ReportedMessage }>;

/** `children` are the manager's actions. */
export function ReportedMessageCard({
  message,
  children,
}: ReportedMessageCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const senderName = message.senderName ?? t('chats.guest');

  return (
    <View role="group" aria-label={t('chats.reports.messageFrom', { name: senderName })}>
      <Card>
        <ListRow
          isClamped
          leading={<Avatar name={senderName} />}
          title={senderName}
          subtitle={joinDetails(t(`chats.kinds.${message.threadKind}`), message.threadTitle)}
          trailing={
            <Badge
              tone="warning"
              label={t('chats.reports.count', { count: message.reportCount })}
            />
          }
        />
        <Quote>
          {message.attachmentUrl !== null && <PhotoStrip paths={[message.attachmentUrl]} />}
          {message.text !== '' && <AppText variant="message">{message.text}</AppText>}
          <AppText variant="timestamp" color="mutedText" align="right">
            {calendar.formatDateTime(message.sentAt)}
          </AppText>
        </Quote>
        {message.isOwn && (
          <AppText variant="caption" color="mutedText">
            {t('chats.reports.ownMessage')}
          </AppText>
        )}
        {children}
      </Card>
    </View>
  );
}
