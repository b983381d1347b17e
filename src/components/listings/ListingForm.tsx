import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordForm } from '../../hooks/common/useRecordForm';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { LabelledValue } from '../../types/forms';
import type { Listing, ListingContent } from '../../types/listings';
import { getDisplayStatus } from '../../utils/listings/listings';
import { Card, ChipGroup, FormLayout, FormTextField, ScreenHeader } from '../common';

type ListingFormProps = {
  /** Undefined for a new listing. */
  listing?: Listing;
  suggestedFields: string[];
  remoteChanges?: LabelledValue[];
  onSubmit: (content: ListingContent) => Promise<unknown>;
};

export function ListingForm({
  listing,
  suggestedFields,
  remoteChanges,
  onSubmit,
}: ListingFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const { title = '', field = '', description = '' } = listing ?? {};
  const status = listing ? getDisplayStatus(listing) : 'active';
  const form = useRecordForm<ListingContent>({ title, field, description });
  const enteredField = useWatch({ control: form.control, name: 'field' });

  function selectField(suggestedField: string): void {
    form.setValue('field', suggestedField, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormLayout
      form={form}
      header={
        <ScreenHeader
          title={t(listing ? 'listings.edit' : 'listings.new')}
          subtitle={t(`listings.visibility.${status}`)}
        />
      }
      remoteChanges={remoteChanges}
      submitLabel={t(listing ? 'common.save' : 'listings.publish')}
      onSubmit={onSubmit}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="title"
          rules={{
            isRequired: true,
            minLength: limits.listingTitleMinLength,
            maxLength: limits.listingTitleMaxLength,
          }}
          label={t('listings.form.title')}
          placeholder={t('listings.form.titlePlaceholder')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('field')}
        />
        <FormTextField
          control={form.control}
          name="field"
          rules={{ isRequired: true, maxLength: limits.listingFieldMaxLength }}
          label={t('listings.field')}
          placeholder={t('listings.form.fieldPlaceholder')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('description')}
        />
        {suggestedFields.length > 0 && (
          <ChipGroup
            label={t('listings.form.suggestedFields')}
            options={suggestedFields.map(name => ({ value: name, label: name }))}
            value={enteredField}
            onChange={selectField}
          />
        )}
      </Card>
      <Card>
        <FormTextField
          control={form.control}
          name="description"
          rules={{ isRequired: true, maxLength: limits.listingDescriptionMaxLength }}
          label={t('listings.form.description')}
          placeholder={t('listings.form.descriptionPlaceholder')}
          hint={t('bodyText.hint')}
          multiline
          numberOfLines={8}
        />
      </Card>
    </FormLayout>
  );
}
