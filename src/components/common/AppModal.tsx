import { Modal, type ModalProps } from 'react-native';

/** A Modal that fades in and extends under Android's system bars. */
export function AppModal(props: ModalProps): React.JSX.Element {
  return <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent {...props} />;
}
