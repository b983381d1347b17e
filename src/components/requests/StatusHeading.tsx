import { StyleSheet, View } from 'react-native';
import type { RequestStatus } from '../../types/requests';
import { Overline } from '../common';
import { RequestStatusBadge } from './RequestStatusBadge';

type StatusHeadingProps = { title: string; status: RequestStatus | null };

/** A card's heading, with a badge unless `status` is null. */
export function StatusHeading({ title, status }: StatusHeadingProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      <Overline>{title}</Overline>
      {status && <RequestStatusBadge status={status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
