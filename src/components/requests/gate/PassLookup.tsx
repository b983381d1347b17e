import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { usePassVerification } from '../../../hooks/requests/useGate';
import type { Section } from '../../../types/api';
import { PassVerdict } from '../PassVerdict';

type PassLookupProps = { codeOrPlate: string; section: Section | undefined };

/** The verdict on a whole code or plate, which can belong to a pass of any day. */
export function PassLookup({ codeOrPlate, section }: PassLookupProps): React.JSX.Element {
  const verificationQuery = usePassVerification(codeOrPlate, section);
  return (
    <View style={styles.verdict}>
      <PassVerdict query={verificationQuery} />
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: spacing.md },
});
