import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RENTAL_SECTIONS } from '../../config/sections';
import { useOnChange } from '../../hooks/common/useOnChange';
import { useRecordForm } from '../../hooks/common/useRecordForm';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { Section } from '../../types/api';
import type { LabelledValue } from '../../types/forms';
import type {
  BillingAccount,
  BillingAccountFields,
  BillingAccountValues,
} from '../../types/memberships';
import { mergeContactEmails } from '../../utils/memberships/contactEmails';
import { getAccountKind } from '../../utils/memberships/memberships';
import {
  AppText,
  Button,
  Card,
  FormEmailField,
  FormLayout,
  FormTextField,
  ScreenHeader,
} from '../common';
import { PropertyField } from '../contracts/PropertyField';
import { BillingAddressFields } from './BillingAddressFields';
import { ClassField } from './ClassField';

type BillingAccountFormProps = {
  section: Section;
  /** Undefined for a new account. */
  account?: BillingAccount;
  remoteChanges?: LabelledValue[];
  onSubmit: (fields: BillingAccountFields) => Promise<unknown>;
};

export function BillingAccountForm({
  section,
  account,
  remoteChanges,
  onSubmit,
}: BillingAccountFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const kind = getAccountKind(section);
  const [initialEmails] = useState(account?.contactEmails ?? []);
  const savedEmailsRef = useRef(initialEmails);
  const [emailFieldCount, setEmailFieldCount] = useState(initialEmails.length || 1);
  const form = useRecordForm<BillingAccountValues>({
    name: account?.name ?? '',
    externalId: account?.externalId ?? '',
    classId: account?.classId ?? '',
    propertyId: account?.propertyId ?? '',
    contactEmails: padEmails(initialEmails),
    billingAddress: account?.billingAddress ?? '',
    taxId: account?.taxId ?? '',
  });

  // useRecordForm merges a list by index, which would lose one of two addresses added at one index.
  useOnChange(account?.version, () => {
    const savedEmails = account?.contactEmails ?? [];
    const typedEmails = form.getValues('contactEmails');
    const emails = mergeContactEmails(typedEmails, savedEmailsRef.current, savedEmails);
    savedEmailsRef.current = savedEmails;
    form.setValue('contactEmails', padEmails(emails), { shouldDirty: true });
    setEmailFieldCount(emails.length || 1);
  });

  function padEmails(emails: string[]): string[] {
    const length = Math.max(emails.length, limits.contactEmailMaxCount);
    return Array.from({ length }, (_, index) => emails[index] ?? '');
  }

  function submitValues(values: BillingAccountValues): Promise<unknown> {
    const contactEmails = values.contactEmails.filter(email => email.trim() !== '');
    // Empty fields move to the end, so that the index in a server error names the right field.
    form.setValue('contactEmails', padEmails(contactEmails));
    return onSubmit({
      ...values,
      classId: values.classId || null,
      propertyId: values.propertyId || null,
      contactEmails,
      billingAddress: values.billingAddress.trim() || null,
      taxId: values.taxId.trim() || null,
    });
  }

  return (
    <FormLayout
      form={form}
      // A merged list can be too long, and the error goes to its first surplus address.
      fieldNames={{ contactEmails: `contactEmails.${limits.contactEmailMaxCount}` }}
      header={<ScreenHeader title={t(`accounts.${kind}.${account ? 'edit' : 'new'}`)} />}
      remoteChanges={remoteChanges}
      submitLabel={t(account ? 'common.save' : `accounts.${kind}.add`)}
      onSubmit={submitValues}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          rules={{ isRequired: true, maxLength: limits.accountNameMaxLength }}
          label={t(`accounts.${kind}.name`)}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('externalId')}
        />
        <FormTextField
          control={form.control}
          name="externalId"
          rules={{ isRequired: true, maxLength: limits.externalIdMaxLength }}
          label={t(`accounts.${kind}.externalId`)}
          hint={t('accounts.externalIdHint')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {section === 'school' && !account?.isArchived && (
          <ClassField
            control={form.control}
            name="classId"
            label={t('accounts.class')}
            initialTitle={account?.className}
            noneLabel={t('accounts.noClass')}
          />
        )}
        {RENTAL_SECTIONS.includes(section) && !account?.isArchived && (
          <PropertyField
            control={form.control}
            name="propertyId"
            section={section}
            initialTitle={account?.propertyLabel}
          />
        )}
      </Card>
      <Card title={t(`accounts.${kind}.contacts`)}>
        <AppText variant="caption" color="mutedText">
          {t(account ? 'accounts.editContactsHint' : 'accounts.contactsHint')}
        </AppText>
        {Array.from({ length: emailFieldCount }, (_, index) => (
          <FormEmailField
            key={index}
            control={form.control}
            name={`contactEmails.${index}`}
            label={t('accounts.contactLabel', { number: index + 1 })}
          />
        ))}
        {emailFieldCount < limits.contactEmailMaxCount && (
          <Button
            variant="text"
            icon={Plus}
            label={t('accounts.addContact')}
            onPress={() => setEmailFieldCount(emailFieldCount + 1)}
          />
        )}
      </Card>
      <BillingAddressFields
        control={form.control}
        hasSavedValues={Boolean(account?.billingAddress || account?.taxId)}
      />
    </FormLayout>
  );
}
