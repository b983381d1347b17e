import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { SavePreview } from '../../../types/billing';
import {
  describePreview,
  getPreviewTitle,
  isPreviewEmpty,
} from '../../../utils/billing/immediateIssues';
import { AppText } from '../../common';

type ImmediateIssueListProps = { preview: SavePreview | undefined };

/** Names the invoices that an action will issue at once, inside that action's own dialog. */
export function ImmediateIssueList({ preview }: ImmediateIssueListProps): React.JSX.Element | null {
  const calendar = useCalendar();
  const { currency } = useServerConfig();

  if (!preview || isPreviewEmpty(preview)) {
    return null;
  }
  return (
    <View style={styles.list}>
      <AppText variant="label" align="center">
        {getPreviewTitle(preview)}
      </AppText>
      <AppText color="mutedText" align="center">
        {describePreview(preview, currency, calendar)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, marginBottom: spacing.md },
});
