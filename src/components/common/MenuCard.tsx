import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { Tone } from '../../types/theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';
import { UnreadBadge } from './UnreadBadge';

export type MenuItem = {
  icon: LucideIcon;
  /** "danger" marks a destructive action. */
  tone?: Tone;
  title: string;
  subtitle?: string;
  unreadCount?: number;
  onPress: () => void;
};

type MenuCardProps = { items: MenuItem[] };

export function MenuCard({ items }: MenuCardProps): React.JSX.Element {
  return (
    <Card style={styles.card}>
      <MenuRows items={items} />
    </Card>
  );
}

export function MenuRows({ items }: MenuCardProps): React.JSX.Element {
  return (
    <>
      {items.map(({ icon, tone = 'info', title, subtitle, unreadCount = 0, onPress }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Touchable onPress={() => onPress()} style={styles.item}>
            <ListRow
              isClamped
              leading={<IconTile icon={icon} tone={tone} />}
              title={title}
              titleColor={tone === 'danger' ? 'danger' : 'text'}
              subtitle={subtitle}
              trailing={
                tone !== 'danger' && (
                  <View style={styles.trailing}>
                    <UnreadBadge count={unreadCount} />
                    <Icon icon={ChevronRight} color="mutedText" size={18} />
                  </View>
                )
              }
            />
          </Touchable>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  item: { paddingVertical: spacing.md },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
