import { AppText } from './AppText';

type OverlineProps = { children: string };

/** The small capitalised heading of a card or of a group of rows. */
export function Overline({ children }: OverlineProps): React.JSX.Element {
  return (
    <AppText role="heading" variant="overline" color="mutedText">
      {children}
    </AppText>
  );
}
