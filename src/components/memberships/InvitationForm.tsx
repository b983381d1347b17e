import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Section } from '../../types/api';
import type { InvitationFields, InvitationRole } from '../../types/memberships';
import { getRoleKey } from '../../utils/memberships/members';
import { getAccountKind } from '../../utils/memberships/memberships';
import { Card, FormEmailField, FormLayout, FormSelectField, ScreenHeader } from '../common';
import { BillingAccessSwitch } from './BillingAccessSwitch';
import { BillingAccountField } from './BillingAccountField';

type InvitationValues = {
  role: string;
  billingAccountId: string;
  canViewBilling: boolean;
  email: string;
};

type InvitationFormProps = {
  section: Section;
  roles: InvitationRole[];
  accountId?: string;
  accountName?: string;
  onSubmit: (fields: InvitationFields) => Promise<unknown>;
};

export function InvitationForm({
  section,
  roles,
  accountId = '',
  accountName,
  onSubmit,
}: InvitationFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const options = roles.map(role => {
    const value = getRoleKey(section, role);
    const label = t(`roles.${value}.name`);
    return { ...role, value, label, description: t(`roles.${value}.hint`) };
  });
  const form = useForm<InvitationValues>({
    defaultValues: {
      role: options[0]?.value,
      billingAccountId: accountId,
      canViewBilling: true,
      email: '',
    },
  });
  const { field: billingField } = useController({ control: form.control, name: 'canViewBilling' });
  const roleKey = useWatch({ control: form.control, name: 'role' });
  const selectedOption = options.find(option => option.value === roleKey);

  async function submitValues({
    billingAccountId,
    canViewBilling,
    email,
  }: InvitationValues): Promise<void> {
    if (!selectedOption) {
      form.setError('role', { message: t('fieldErrors.choice_required') });
      return;
    }
    await onSubmit({
      section,
      role: selectedOption.role,
      ...(selectedOption.hasBillingAccount && { billingAccountId, canViewBilling }),
      email: email.trim() || undefined,
    });
  }

  return (
    <FormLayout
      form={form}
      header={
        <ScreenHeader
          title={t('invitations.new')}
          subtitle={accountName ?? t(`sections.${section}`)}
        />
      }
      submitLabel={t('invitations.create')}
      onSubmit={submitValues}
    >
      <Card>
        <FormSelectField
          control={form.control}
          name="role"
          label={t('invitations.roleLabel')}
          hint={selectedOption?.description}
          options={options}
        />
        {!accountId && (
          // Hidden instead of unmounted, so that it keeps the chosen account's name.
          <View style={!selectedOption?.hasBillingAccount && styles.hidden}>
            <BillingAccountField
              control={form.control}
              name="billingAccountId"
              section={section}
              label={t(`accounts.${getAccountKind(section)}.label`)}
              isRequired={selectedOption?.hasBillingAccount}
            />
          </View>
        )}
        {selectedOption?.hasBillingAccount && (
          <BillingAccessSwitch
            section={section}
            isOn={billingField.value}
            onChange={billingField.onChange}
          />
        )}
      </Card>
      <Card>
        <FormEmailField
          control={form.control}
          name="email"
          label={t('invitations.optionalEmailLabel')}
          hint={t('invitations.emailHint')}
        />
      </Card>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
