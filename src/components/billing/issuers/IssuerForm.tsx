import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../hooks/common/useConfirmation';
import { useRecordForm } from '../../../hooks/common/useRecordForm';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { BillingSection } from '../../../types/billing';
import type { LabelledValue } from '../../../types/forms';
import type { Issuer, IssuerFields } from '../../../types/issuers';
import {
  toIssuerFields,
  toIssuerValues,
  type IssuerValues,
} from '../../../utils/billing/issuerForm';
import { AppText, Card, FormLayout, FormTextField, ScreenHeader } from '../../common';
import { IbanChangeDialog } from './IbanChangeDialog';

const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'done',
} as const;

type IssuerFormProps = {
  section: BillingSection;
  issuer: Issuer;
  remoteChanges: LabelledValue[];
  onSubmit: (fields: IssuerFields) => Promise<void>;
};

export function IssuerForm({
  section,
  issuer,
  remoteChanges,
  onSubmit,
}: IssuerFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits, isOnlinePaymentEnabled } = useServerConfig();
  const form = useRecordForm(toIssuerValues(issuer));
  const { confirmation, requestConfirmation } = useConfirmation<string | null>();
  const { control } = form;

  async function submitValues(values: IssuerValues): Promise<void> {
    const fields = toIssuerFields(values);
    if (fields.iban === issuer.iban || (await requestConfirmation(fields.iban))) {
      await onSubmit(fields);
    }
  }

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={t('issuers.title')} subtitle={t(`sections.${section}`)} />}
      remoteChanges={remoteChanges}
      submitLabel={t('common.save')}
      onSubmit={submitValues}
    >
      <Card title={t('issuers.identity.title')}>
        <AppText variant="caption" color="mutedText">
          {t('issuers.identity.hint')}
        </AppText>
        <FormTextField
          control={control}
          name="name"
          rules={{ isRequired: true, maxLength: limits.issuerNameMaxLength }}
          label={t('issuers.fields.name')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('address')}
        />
        <FormTextField
          control={control}
          name="address"
          rules={{ isRequired: true, maxLength: limits.billingAddressMaxLength }}
          label={t('issuers.fields.address')}
          autoCapitalize="words"
          multiline
        />
        <FormTextField
          {...CODE_INPUT_PROPS}
          control={control}
          name="taxId"
          rules={{ maxLength: limits.taxIdMaxLength }}
          label={t('issuers.fields.taxId')}
        />
        <FormTextField
          control={control}
          name="footer"
          rules={{ maxLength: limits.issuerFooterMaxLength }}
          label={t('issuers.fields.footer')}
          hint={t('issuers.footerHint')}
          multiline
        />
      </Card>
      <Card title={t('issuers.bankAccount.title')}>
        <AppText variant="caption" color="mutedText">
          {t('issuers.bankAccount.hint')}
        </AppText>
        <FormTextField
          {...CODE_INPUT_PROPS}
          control={control}
          name="iban"
          rules={{ isRequired: !isOnlinePaymentEnabled }}
          label={t('issuers.fields.iban')}
        />
        <FormTextField
          {...CODE_INPUT_PROPS}
          control={control}
          name="bic"
          label={t('issuers.fields.bic')}
        />
      </Card>
      {confirmation && (
        <IbanChangeDialog iban={confirmation.subject} onResolve={confirmation.resolve} />
      )}
    </FormLayout>
  );
}
