import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { BillingAccountValues } from '../../types/memberships';
import { AppText, Button, Card, FormTextField } from '../common';

type BillingAddressFieldsProps = {
  control: Control<BillingAccountValues>;
  hasSavedValues: boolean;
};

/** Most accounts need no address, so the fields start behind a button. */
export function BillingAddressFields({
  control,
  hasSavedValues,
}: BillingAddressFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const [isExpanded, setIsExpanded] = useState(hasSavedValues);

  if (!isExpanded && !hasSavedValues) {
    return (
      <Button
        variant="text"
        icon={Plus}
        label={t('billingAddresses.add')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <Card title={t('billingAddresses.title')}>
      <AppText variant="caption" color="mutedText">
        {t('billingAddresses.hint')}
      </AppText>
      <FormTextField
        control={control}
        name="billingAddress"
        rules={{ maxLength: limits.billingAddressMaxLength }}
        label={t('billingAddresses.address')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!hasSavedValues}
        multiline
      />
      <FormTextField
        control={control}
        name="taxId"
        rules={{ maxLength: limits.taxIdMaxLength }}
        label={t('billingAddresses.optionalTaxId')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Card>
  );
}
