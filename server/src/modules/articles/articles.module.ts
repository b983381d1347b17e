import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';

export type ArticleServices = object;

export function createArticleServices(
  _dependencies: Dependencies,
  _services: object,
): ArticleServices {
  return {};
}

export const articlesModule: ApiModule = { routerFactories: [], operations: [] };
