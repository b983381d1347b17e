/** Returns a `createRequest` whose path has the id of the scenario's record. */
export function targetRecord(request = {}) {
  return ({ record }) => ({ params: { id: record.id }, ...request });
}

/** Returns a `createRequest` whose query has the scenario's section. */
export function targetSection(query = {}) {
  return ({ section }) => ({ query: { section, ...query } });
}
