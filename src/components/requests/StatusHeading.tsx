import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { RequestStatus } from '../../types/requests';
import { Overline } from '../common';
import { RequestStatusBadge } from './RequestStatusBadge';

type StatusHeadingProps = PropsWithChildren<{ title: string; status: RequestStatus | null }>;

/** A card's heading, with a badge after its `children` unless `status` is null. */
export function StatusHeading({ title, status, children }: StatusHeadingProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      <Overline>{title}</Overline>
      <View style={styles.badges}>
        {children}
        {status && <RequestStatusBadge status={status} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badges: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
