import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../config/theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

export type MenuItem = {
  icon: LucideIcon;
  /** "danger" marks a destructive action. */
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress: () => void;
};

type MenuCardProps = { items: MenuItem[] };

export function MenuCard({ items }: MenuCardProps): React.JSX.Element {
  return (
    <Card style={styles.card}>
      {items.map(({ icon, tone = 'info', title, subtitle, onPress }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Touchable onPress={() => onPress()} style={styles.item}>
            <ListRow
              leading={<IconTile icon={icon} tone={tone} />}
              title={title}
              titleColor={tone === 'danger' ? 'danger' : 'text'}
              subtitle={subtitle}
              trailing={
                tone !== 'danger' && <Icon icon={ChevronRight} color="mutedText" size={18} />
              }
            />
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  item: { paddingVertical: spacing.md },
});
