import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { radius, spacing, useColors } from '../../config/theme';
import type { SkeletonProps } from '../types';

export function Skeleton({ blockHeights }: SkeletonProps): React.JSX.Element {
  const colors = useColors();
  return (
    <SkeletonPlaceholder
      backgroundColor={colors.border}
      highlightColor={colors.surface}
      borderRadius={radius.card}
    >
      <SkeletonPlaceholder.Item>
        {blockHeights.map((height, index) => (
          <SkeletonPlaceholder.Item key={index} height={height} marginBottom={spacing.md} />
        ))}
      </SkeletonPlaceholder.Item>
    </SkeletonPlaceholder>
  );
}
