import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import type { Tone } from '../../types/theme';
import { AppText, StatusCard } from '../common';

type ImportStatusCardProps = PropsWithChildren<{
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}>;

export function ImportStatusCard({
  icon,
  tone,
  title,
  message,
  children,
}: ImportStatusCardProps): React.JSX.Element {
  return (
    <StatusCard icon={icon} tone={tone}>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="mutedText" align="center">
        {message}
      </AppText>
      {children}
    </StatusCard>
  );
}
