import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ReportDecisionButton } from '../../components/chats/ReportDecisionButton';
import { ReportedMessageCard } from '../../components/chats/ReportedMessageCard';
import {
  ButtonRow,
  EmptyState,
  PagedList,
  ScreenHeader,
  ScreenLayout,
} from '../../components/common';
import { useReportedMessages } from '../../hooks/chats/useThreadLists';
import type { ScreenProps } from '../../types/navigation';

export function ReportedMessagesScreen({
  route,
}: ScreenProps<'ReportedMessages'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const messagesQuery = useReportedMessages(section);

  return (
    <ScreenLayout
      isScrollable={false}
      header={<ScreenHeader title={t('chats.reports.title')} subtitle={t(`sections.${section}`)} />}
    >
      <PagedList
        query={messagesQuery}
        renderItem={message => (
          // Without the key, a recycled row would keep an open dialog for another message.
          <ReportedMessageCard key={message.id} message={message}>
            <ButtonRow>
              {!message.isOwn && <ReportDecisionButton messageId={message.id} decision="dismiss" />}
              <ReportDecisionButton messageId={message.id} decision="remove" />
            </ButtonRow>
          </ReportedMessageCard>
        )}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('chats.reports.emptyTitle')}
            message={t('chats.reports.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
