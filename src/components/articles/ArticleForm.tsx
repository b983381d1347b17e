import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordForm } from '../../hooks/common/useRecordForm';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { LabelledValue } from '../../types/forms';
import type { Article, ArticleFields } from '../../types/articles';
import {
  Card,
  ChipGroup,
  FormLayout,
  FormTextField,
  ScreenHeader,
  TitleAndBodyFields,
} from '../common';

type ArticleFormProps = {
  /** Undefined for a new article. */
  article?: Article;
  topics: string[];
  remoteChanges?: LabelledValue[];
  onSubmit: (fields: ArticleFields) => Promise<unknown>;
};

export function ArticleForm({
  article,
  topics,
  remoteChanges,
  onSubmit,
}: ArticleFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const form = useRecordForm<ArticleFields>({
    topic: article?.topic ?? '',
    title: article?.title ?? '',
    body: article?.body ?? '',
  });
  const enteredTopic = useWatch({ control: form.control, name: 'topic' });

  return (
    <FormLayout
      form={form}
      header={
        <ScreenHeader
          title={t(article ? 'articles.edit' : 'articles.new')}
          subtitle={t('articles.visibility')}
        />
      }
      remoteChanges={remoteChanges}
      submitLabel={t(article ? 'common.save' : 'articles.publish')}
      onSubmit={onSubmit}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="topic"
          rules={{ isRequired: true, maxLength: limits.articleTopicMaxLength }}
          label={t('articles.topic')}
          placeholder={t('articles.topicPlaceholder')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('title')}
        />
        {topics.length > 0 && (
          <ChipGroup
            label={t('articles.topics')}
            options={topics.map(topic => ({ value: topic, label: topic }))}
            value={enteredTopic}
            onChange={topic =>
              form.setValue('topic', topic, { shouldDirty: true, shouldValidate: true })
            }
          />
        )}
      </Card>
      <FormProvider {...form}>
        <TitleAndBodyFields
          titleLabel={t('articles.articleTitle')}
          titleMaxLength={limits.articleTitleMaxLength}
          bodyMaxLength={limits.articleBodyMaxLength}
        />
      </FormProvider>
    </FormLayout>
  );
}
