import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import { articleOperations } from './articles.openapi.js';
import { createArticlesRouter } from './articles.routes.js';
import { ArticleService } from './articles.service.js';

export type ArticleServices = { articleService: ArticleService };

export function createArticleServices(dependencies: Dependencies): ArticleServices {
  return { articleService: new ArticleService(dependencies) };
}

export const articlesModule: ApiModule = {
  routerFactories: [createArticlesRouter],
  operations: articleOperations,
};
