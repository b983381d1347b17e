import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { MenuRows, type MenuItem } from './MenuCard';

type MenuSheetProps = PropsWithChildren<{
  title: string;
  items: MenuItem[];
  onDismiss: () => void;
}>;

/** A sheet of actions under its `children`. It closes when one is chosen. Mount it only while it is open. */
export function MenuSheet({
  title,
  items,
  onDismiss,
  children,
}: MenuSheetProps): React.JSX.Element {
  function selectItem(item: MenuItem): void {
    onDismiss();
    item.onPress();
  }

  return (
    <BottomSheet isVisible title={title} onDismiss={onDismiss}>
      {children}
      <View>
        <MenuRows items={items.map(item => ({ ...item, onPress: () => selectItem(item) }))} />
      </View>
    </BottomSheet>
  );
}
