import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from './Card';
import { FormTextField } from './FormTextField';

type TitleAndBodyFieldsProps = {
  titleLabel: string;
  titleMaxLength: number;
  bodyMaxLength: number;
};

/** Edits the `title` and `body` of the enclosing FormProvider, which a ReadingCard shows. */
export function TitleAndBodyFields({
  titleLabel,
  titleMaxLength,
  bodyMaxLength,
}: TitleAndBodyFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<{ title: string; body: string }>();

  return (
    <Card>
      <FormTextField
        control={control}
        name="title"
        rules={{ isRequired: true, maxLength: titleMaxLength }}
        label={titleLabel}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        rules={{ isRequired: true, maxLength: bodyMaxLength }}
        label={t('bodyText.label')}
        hint={t('bodyText.hint')}
        multiline
        numberOfLines={10}
      />
    </Card>
  );
}
