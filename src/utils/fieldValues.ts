/** The server trims text, so surrounding spaces make no difference. */
function serializeValue(value: unknown): string | undefined {
  return JSON.stringify(value, (_name, part: unknown) =>
    typeof part === 'string' ? part.trim() : part,
  );
}

/** Compares the fields that `submitted` defines with those of `other`. */
export function matchesFields<Fields extends object>(submitted: Fields, other: Fields): boolean {
  return (Object.keys(submitted) as (keyof Fields)[]).every(
    name =>
      submitted[name] === undefined ||
      serializeValue(submitted[name]) === serializeValue(other[name]),
  );
}
