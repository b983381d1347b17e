import type { UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import {
  createArticle,
  deleteArticle,
  getArticle,
  updateArticle,
} from '../../services/articles/articleService';
import type { Article, ArticleFields } from '../../types/articles';
import { useCreateMutation } from '../common/useCreateMutation';
import { useRecordEditor, type RecordEditor } from '../common/useRecordEditor';
import { useDeleteMutation, type DeleteMutation } from '../common/useWriteMutations';
import { ARTICLES_TOPIC } from './useArticles';

export function useCreateArticle(): UseMutationResult<Article, Error, ArticleFields> {
  return useCreateMutation([ARTICLES_TOPIC], draft => createArticle(draft), {
    describeSaved: ({ id, title }) => ({ summary: title, path: `articles/${id}` }),
    correctSaved: ({ id, version }, fields) => updateArticle(id, { ...fields, version }),
  });
}

export function useArticleEditor(articleId: string): RecordEditor<Article, ArticleFields> {
  return useRecordEditor<Article, ArticleFields>({
    id: articleId,
    topics: [ARTICLES_TOPIC],
    fetchRecord: getArticle,
    updateRecord: updateArticle,
    getFields: article => article,
    describeFields: ({ topic, title, body }) => [
      { label: t('articles.topic'), value: topic },
      { label: t('articles.articleTitle'), value: title },
      { label: t('bodyText.label'), value: body },
    ],
  });
}

export function useDeleteArticle(articleId: string): DeleteMutation {
  return useDeleteMutation([ARTICLES_TOPIC], () => deleteArticle(articleId));
}
