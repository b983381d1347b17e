export type Identified = { id: string };

/** The server's filter and order of a list, repeated on the phone for the cached records. */
export type ListFilter<Item> = {
  isListed: (item: Item) => boolean;
  compareItems: (left: Item, right: Item) => number;
};

type QueryMeta = {
  /** False keeps the query out of the offline cache. */
  isPersisted?: boolean;
  /** True keeps the query when the offline cache is full. */
  isEssential?: boolean;
  /** The `isListed` of a list's ListFilter. */
  isListed?(item: Identified): boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}
