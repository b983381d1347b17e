import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DOCUMENT_APPEARANCE } from '../../config/documentStatuses';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { SignDocument } from '../../types/documents';
import { describeOtherParty, type DocumentAudience } from '../../utils/documents/documents';
import { AppText, Card, Divider, IconTile, ListRow } from '../common';
import { DocumentStatusBadge } from './DocumentStatusBadge';

type DocumentCardProps = {
  document: SignDocument;
  audience: DocumentAudience;
  onPress?: () => void;
};

export function DocumentCard({
  document,
  audience,
  onPress,
}: DocumentCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { title, status, createdAt, closedAt } = document;
  const date = calendar.formatShortDate(closedAt ?? createdAt);

  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        // The screen of an awaiting document truncates the title too.
        isClamped={status !== 'awaiting'}
        leading={<IconTile {...DOCUMENT_APPEARANCE[status]} />}
        title={title}
        subtitle={describeOtherParty(document, audience)}
      />
      <Divider />
      <View style={styles.footer}>
        <AppText variant="caption" color="mutedText">
          {t(`documents.statuses.${status}.since`, { date })}
        </AppText>
        <DocumentStatusBadge status={status} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
