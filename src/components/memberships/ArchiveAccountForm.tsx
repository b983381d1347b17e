import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStatementSummary } from '../../hooks/billing/statements/useStatement';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { BillingAccount } from '../../types/memberships';
import { getAccountKind } from '../../utils/memberships/memberships';
import { formatAmount, isPositiveAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import {
  Banner,
  Card,
  FormDateField,
  FormLayout,
  IconTile,
  ListRow,
  ScreenHeader,
} from '../common';

const EFFECTS = [
  { name: 'services', icon: DoorOpen, tone: 'warning' },
  { name: 'invoices', icon: CalendarX, tone: 'info' },
  { name: 'statement', icon: ScrollText, tone: 'success' },
] as const;

type ArchiveAccountFormProps = {
  account: BillingAccount;
  /** Today when undefined. */
  initialDate: string | undefined;
  onSubmit: (leavingOn: string) => Promise<unknown>;
  onCancelLeaving: () => Promise<unknown>;
};

export function ArchiveAccountForm({
  account,
  initialDate,
  onSubmit,
  onCancelLeaving,
}: ArchiveAccountFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const today = useCalendar().getToday();
  const amountDue = useStatementSummary(account.id).data?.amountDue;
  const form = useForm({ defaultValues: { leavingOn: initialDate ?? today } });
  const timing = useWatch({ control: form.control, name: 'leavingOn' }) > today ? 'later' : 'now';
  const context = account.section;

  return (
    <FormLayout
      form={form}
      header={
        <ScreenHeader
          title={t(`leavers.titles.${getAccountKind(account.section)}`)}
          subtitle={joinDetails(account.name, account.className)}
        />
      }
      submitLabel={t(`leavers.${timing}.submit`)}
      submitVariant={timing === 'now' ? 'destructive' : 'primary'}
      onSubmit={({ leavingOn }) => onSubmit(leavingOn)}
      secondarySubmit={
        account.leavingOn && !account.isArchived
          ? { label: t('leavers.cancelLeaving'), onSubmit: onCancelLeaving }
          : undefined
      }
    >
      <Card>
        <FormDateField
          control={form.control}
          name="leavingOn"
          label={t('leavers.lastDay')}
          hint={t(`leavers.${timing}.hint`)}
          hasYearButtons
          isRequired
        />
      </Card>
      {amountDue && isPositiveAmount(amountDue) && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t('leavers.stillOwed', { amount: formatAmount(amountDue, currency) })}
          message={t('leavers.stillOwedMessage')}
        />
      )}
      <Card title={t('leavers.effectsTitle')}>
        {EFFECTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} size="small" />}
            title={t(`leavers.effects.${name}.title`, { context })}
            titleVariant="label"
            subtitle={t(`leavers.effects.${name}.message`, { context })}
          />
        ))}
      </Card>
    </FormLayout>
  );
}
