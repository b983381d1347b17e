import Info from 'lucide-react-native/icons/info';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useRecordForm } from '../../hooks/common/useRecordForm';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { LabelledValue, NamedRecord } from '../../types/forms';
import type { NewsDraft, NewsItem, NewsSection, NewsText, PostType } from '../../types/news';
import { Banner, Card, FormLayout, OptionRow, ScreenHeader, TitleAndBodyFields } from '../common';
import { ClassesField } from '../memberships/ClassesField';

type NewsFormValues = NewsText & { postType: PostType; classes: NamedRecord[] };

type NewsFormProps = {
  section: NewsSection;
  /** Undefined for a new item. */
  item?: NewsItem;
  /** The types that a new item can have. */
  postTypes?: PostType[];
  /** Starts a new item as an announcement to this class. */
  initialClass?: NamedRecord;
  remoteChanges?: LabelledValue[];
  onSubmit: (fields: Omit<NewsDraft, 'clientId' | 'section'>) => Promise<unknown>;
};

export function NewsForm({
  section,
  item,
  postTypes = [],
  initialClass,
  remoteChanges,
  onSubmit,
}: NewsFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const form = useRecordForm<NewsFormValues>({
    postType: initialClass ? 'classAnnouncement' : (postTypes[0] ?? 'news'),
    classes: initialClass ? [initialClass] : [],
    title: item?.title ?? '',
    body: item?.body ?? '',
  });
  const { field: typeField } = useController({ control: form.control, name: 'postType' });
  const isForClasses = typeField.value === 'classAnnouncement';
  const kind = typeField.value === 'news' ? 'news' : 'announcement';
  const hasTypeChoice = postTypes.length > 1;
  const newTitle = t(hasTypeChoice ? 'news.new' : 'news.newAnnouncement');

  return (
    <FormLayout
      form={form}
      fieldNames={{ classIds: 'classes' }}
      header={
        <ScreenHeader
          title={item ? t('news.edit') : newTitle}
          subtitle={t(`news.sections.${section}`)}
        />
      }
      remoteChanges={remoteChanges}
      submitLabel={item ? t('common.save') : t(`news.kinds.${kind}.publish`)}
      onSubmit={({ title, body, classes }) =>
        onSubmit({
          kind,
          title,
          body,
          classIds: isForClasses ? classes.map(({ id }) => id) : undefined,
        })
      }
    >
      {hasTypeChoice && (
        <Card style={styles.typeCard}>
          <View role="radiogroup" aria-label={t('news.kind')}>
            {postTypes.map(postType => (
              <OptionRow
                key={postType}
                role="radio"
                title={t(`news.kinds.${postType}.title`)}
                subtitle={t(`news.kinds.${postType}.hint`, {
                  audience: t(`news.audiences.${section}`),
                })}
                isSelected={postType === typeField.value}
                onPress={() => typeField.onChange(postType)}
              />
            ))}
          </View>
        </Card>
      )}
      {isForClasses && (
        <Card>
          <ClassesField
            control={form.control}
            name="classes"
            label={t('classes.title')}
            hint={t('news.classesHint')}
            isRequired
          />
        </Card>
      )}
      {item?.kind === 'announcement' && (
        <Banner icon={Info} tone="neutral" message={t('news.editHint')} />
      )}
      <FormProvider {...form}>
        <TitleAndBodyFields
          titleLabel={t('news.headline')}
          titleMaxLength={limits.newsTitleMaxLength}
          bodyMaxLength={limits.newsBodyMaxLength}
        />
      </FormProvider>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  typeCard: { paddingVertical: spacing.xs },
});
