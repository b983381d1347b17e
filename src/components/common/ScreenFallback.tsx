import { QueryFallback, type QueryFallbackProps } from './QueryFallback';
import { ScreenHeader } from './ScreenHeader';
import { ScreenLayout } from './ScreenLayout';

type ScreenFallbackProps = QueryFallbackProps & { title: string };

/** A whole screen for a query that has no data. */
export function ScreenFallback({
  title,
  ...fallbackProps
}: ScreenFallbackProps): React.JSX.Element {
  return (
    <ScreenLayout header={<ScreenHeader title={title} />}>
      <QueryFallback {...fallbackProps} />
    </ScreenLayout>
  );
}
