/** These parameters select a view or default values of the same screen. */
const VIEW_PARAMS = ['tab', 'method', 'paidOn'];

/**
 * The `getId` of every route with parameters. Without it, a link to another record would change the
 * parameters of the open screen, and its dialogs and uploads would then act on that record.
 */
export function getRouteId({ params = {} }: { params?: object }): string {
  const identifyingParams = Object.entries(params)
    .filter(([name, value]) => value !== undefined && !VIEW_PARAMS.includes(name))
    .sort(([leftName], [rightName]) => leftName.localeCompare(rightName));
  return JSON.stringify(identifyingParams);
}
