import { randomUUID } from 'node:crypto';
import { createUserFactories } from './users.js';

export function createArticleFactories(dependencies) {
  const { db, clock } = dependencies;
  const { createUser } = createUserFactories(dependencies);

  async function createArticles({ articles }) {
    const author = await createUser();
    const rows = articles.map(overrides => ({
      topic: 'Transport',
      title: 'The free shuttle',
      body: 'It runs every ten minutes.',
      authorId: author.id,
      clientId: randomUUID(),
      updatedAt: clock.now(),
      ...overrides,
    }));
    return db
      .insertInto('articles')
      .values(rows)
      .returning(['id', 'topic', 'title', 'body'])
      .execute();
  }

  async function createArticle(overrides = {}) {
    const [article] = await createArticles({ articles: [overrides] });
    return article;
  }

  /** Creates "Route 1" to "Route {count}". */
  async function createArticleSeries({ count, ...overrides }) {
    const articles = Array.from({ length: count }, (_, index) => ({
      title: `Route ${index + 1}`,
      ...overrides,
    }));
    await createArticles({ articles });
  }

  return { createArticle, createArticles, createArticleSeries };
}
