/** A field of a record, as the user reads it. */
export type LabelledValue = { label: string; value: string | null };
