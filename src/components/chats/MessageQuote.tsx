import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { ThreadMessage } from '../../utils/chats/messages';
import { joinDetails } from '../../utils/text';
import { AppText, Quote } from '../common';

/** A message's sender, time and text. The text can be selected and copied. */
export function MessageQuote({ message }: { message: ThreadMessage }): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { isOwn, isRemoved, senderName, sentAt, status, text } = message;

  return (
    <Quote>
      <AppText variant="captionMedium" color="mutedText">
        {joinDetails(
          isOwn ? t('threads.you') : (senderName ?? t('chats.guest')),
          calendar.formatDateTime(sentAt),
          isOwn ? t(`threads.status.${status}`) : null,
        )}
      </AppText>
      <AppText selectable variant="message">
        {text || t(isRemoved ? 'threads.removed' : 'chats.photo')}
      </AppText>
    </Quote>
  );
}
