import { requestAs } from './testServer.js';

/** Follows `nextCursor` to the end, and returns the items of each page. */
export async function fetchAllPages(user, path, query = {}) {
  const pages = [];
  let cursor;
  do {
    const { body } = await requestAs(user)
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    pages.push(body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}
