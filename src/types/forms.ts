/** A field of a record, as the user reads it. */
export type LabelledValue = {
  label: string;
  value: string | null;
  /** Distinguishes records that can have the same `value`, such as two files with one name. */
  id?: string | null;
};

export type NamedRecord = { id: string; name: string };
