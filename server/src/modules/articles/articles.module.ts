import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { articleOperations } from './articles.openapi.js';
import { createArticlesRouter } from './articles.routes.js';
import { ArticleService } from './articles.service.js';

export type ArticleServices = { articleService: ArticleService };

export function createArticleServices(
  dependencies: Dependencies,
  { pushService }: NotificationServices,
): ArticleServices {
  return { articleService: new ArticleService(dependencies, pushService) };
}

export const articlesModule: ApiModule = {
  routerFactories: [createArticlesRouter],
  operations: articleOperations,
};
