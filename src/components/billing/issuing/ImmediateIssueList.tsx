import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { SavePreview } from '../../../types/billing';
import {
  countImmediateInvoices,
  describeImmediateIssues,
} from '../../../utils/billing/immediateIssues';
import { AppText } from '../../common';

type ImmediateIssueListProps = { preview: SavePreview | undefined };

/** Names the invoices that an action will issue at once, inside that action's own dialog. */
export function ImmediateIssueList({ preview }: ImmediateIssueListProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();

  if (!preview || preview.immediateIssues.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <AppText variant="label" align="center">
        {t('schedules.immediate.title', { count: countImmediateInvoices(preview) })}
      </AppText>
      <AppText color="mutedText" align="center">
        {describeImmediateIssues(preview, currency, calendar)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, marginBottom: spacing.md },
});
