import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import type { ReminderRun } from '../../../types/billing';
import { Card, IconTile, ListRow, ProgressBar } from '../../common';

type ReminderProgressProps = { run: ReminderRun };

export function ReminderProgress({ run }: ReminderProgressProps): React.JSX.Element {
  const { t } = useTranslation();
  const { sentCount } = run;
  // An invoice whose payment fails after the start is reminded too.
  const invoiceCount = Math.max(run.invoiceCount, sentCount);

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={BellRing} tone="info" />}
        title={t('billing.remindAll.running')}
        subtitle={t('billing.remindAll.progress', { sentCount, invoiceCount })}
      />
      <ProgressBar
        label={t('billing.remindAll.running')}
        percent={(100 * sentCount) / invoiceCount}
      />
    </Card>
  );
}
