import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useColors } from '../../config/theme';
import { Card, Icon, ListRow, UnreadBadge } from '../common';

type ChatLinkCardProps = {
  icon: ReactNode;
  title: string;
  subtitle?: string;
  unreadCount?: number;
  isLoading?: boolean;
  onPress: () => void;
};

/** Opens a shared inbox, or the thread of a contact. */
export function ChatLinkCard({
  icon,
  title,
  subtitle,
  unreadCount = 0,
  isLoading = false,
  onPress,
}: ChatLinkCardProps): React.JSX.Element {
  const colors = useColors();
  const indicator = isLoading ? (
    <ActivityIndicator aria-hidden color={colors.link} />
  ) : (
    <Icon icon={ChevronRight} color="mutedText" size={18} />
  );

  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        isClamped
        leading={icon}
        title={title}
        subtitle={subtitle}
        trailing={unreadCount > 0 ? <UnreadBadge count={unreadCount} /> : indicator}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
