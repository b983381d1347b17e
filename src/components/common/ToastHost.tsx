import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadows, spacing } from '../../config/theme';
import { Banner } from './Banner';

function Toast({ message }: MessageComponentProps): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';
  return (
    <View style={[styles.toast, { marginTop: insets.top + spacing.sm }]}>
      <Banner
        icon={isError ? CircleAlert : CircleCheck}
        tone={isError ? 'danger' : 'success'}
        message={message.message}
        isAnnounced={false}
      />
    </View>
  );
}

/** Displays the messages of `showToast`, which also announces them. */
export function ToastHost(): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return <FlashMessage position="top" statusBarHeight={insets.top} MessageComponent={Toast} />;
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: spacing.lg, borderRadius: radius.control, boxShadow: shadows.raised },
});
