import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadows, spacing } from '../../config/theme';
import { Banner } from './Banner';

const FADE_DURATION_MS = 150;

function Toast({ message }: MessageComponentProps): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    });
    fade.start();
    return fade.stop;
  }, [opacity]);

  return (
    <Animated.View style={[styles.toast, { opacity, marginTop: insets.top + spacing.sm }]}>
      <Banner
        icon={isError ? CircleAlert : CircleCheck}
        tone={isError ? 'danger' : 'success'}
        message={message.message}
        isAnnounced={false}
      />
    </Animated.View>
  );
}

/** Displays the messages of `showToast`, which also announces them. */
export function ToastHost(): React.JSX.Element {
  const insets = useSafeAreaInsets();
  // The end of the library's hide animation would erase a message that is shown in the same frame.
  return (
    <FlashMessage
      position="top"
      animated={false}
      statusBarHeight={insets.top}
      MessageComponent={Toast}
    />
  );
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: spacing.lg, borderRadius: radius.control, boxShadow: shadows.raised },
});
