export type RouteCase = {
  /** The demo user's email address before the "@". */
  login: string;
  path: string;
  /** A text that the screen shows only when its data has loaded. */
  text: string | RegExp;
  /** An API list. The id of its first item replaces ":id" in `path`. */
  list?: string;
  /** The button at `path`, or the sequence of buttons, that opens a route without a link. */
  button?: string | RegExp | (string | RegExp)[];
};

type Navigation = Pick<RouteCase, 'list' | 'button'>;

export function defineCase(
  login: string,
  path: string,
  text: RouteCase['text'],
  navigation?: Navigation,
): RouteCase {
  return { login, path, text, ...navigation };
}
