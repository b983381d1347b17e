import { useTranslation } from 'react-i18next';
import type { Section } from '../../types/api';
import { SwitchRow } from '../common';

type BillingAccessSwitchProps = {
  section: Section;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function BillingAccessSwitch({
  section,
  ...switchProps
}: BillingAccessSwitchProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <SwitchRow
      {...switchProps}
      title={t('billingAccess.title')}
      subtitle={t('billingAccess.hint', { context: section })}
    />
  );
}
