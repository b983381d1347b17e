import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../hooks/common/useCalendar';
import { AppText, HeaderBar } from '../common';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

type HomeHeaderProps = PropsWithChildren<{ title: string }>;

/** `children` are the buttons beside the greeting. */
export function HomeHeader({ title, children }: HomeHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();

  return (
    <HeaderBar>
      <View style={styles.row}>
        <View style={styles.greeting}>
          <AppText variant="caption" color="mutedText">
            {t(`home.greeting.${getDayPeriod(calendar.getNow().hour())}`)}
          </AppText>
          <AppText role="heading" variant="title" color="link" numberOfLines={1}>
            {title}
          </AppText>
        </View>
        {children}
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  greeting: { flex: 1 },
});
