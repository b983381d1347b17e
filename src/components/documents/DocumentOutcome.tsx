import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DOCUMENT_APPEARANCE } from '../../config/documentStatuses';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { SignDocument } from '../../types/documents';
import { AppText, Card, StatusCard } from '../common';

type DocumentOutcomeProps = { document: SignDocument };

export function DocumentOutcome({ document }: DocumentOutcomeProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { status, expertName, closedAt, declineReason, withdrawalReason } = document;
  const reason = withdrawalReason
    ? t(`documents.withdrawalReasons.${withdrawalReason}`)
    : declineReason;

  if (status === 'awaiting' || !closedAt) {
    return null;
  }
  return (
    <>
      <StatusCard {...DOCUMENT_APPEARANCE[status]}>
        <AppText role="heading" variant="title" align="center" style={styles.title}>
          {document.title}
        </AppText>
        <AppText variant="cardTitle" color={DOCUMENT_APPEARANCE[status].tone} align="center">
          {t(`documents.outcomes.${status}`, { name: expertName })}
        </AppText>
        <AppText variant="caption" color="mutedText" align="center">
          {t('documents.dateAndTime', {
            date: calendar.formatDate(closedAt),
            time: calendar.formatTime(closedAt),
          })}
        </AppText>
      </StatusCard>
      {reason !== null && (
        <Card title={t('documents.decline.label')}>
          <AppText selectable>{reason}</AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch' },
});
