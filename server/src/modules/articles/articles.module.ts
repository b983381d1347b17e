import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { createArticlesRouter } from './articles.routes.js';
import { ArticleService } from './articles.service.js';

export function createArticlesModule(
  dependencies: Dependencies,
  middleware: Middleware,
  { pushService }: NotificationServices,
) {
  const articleService = new ArticleService(dependencies, pushService);
  return { routers: [createArticlesRouter(middleware, articleService)] };
}
