import { Modal, type ModalProps } from 'react-native';
import { useIsScreenCovered } from '../../hooks/common/useIsScreenCovered';

type AppModalProps = ModalProps & { isShownWhenCovered?: boolean };

/**
 * A Modal that fades in and extends under Android's system bars. It is hidden while another screen
 * covers its own, because it would seem to be about that screen's record.
 */
export function AppModal({
  visible = true,
  isShownWhenCovered = false,
  ...props
}: AppModalProps): React.JSX.Element {
  const isHidden = useIsScreenCovered() && !isShownWhenCovered;
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible && !isHidden}
      {...props}
    />
  );
}
