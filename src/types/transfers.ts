/** What a payer enters in a banking app. */
export type Transfer = {
  holder: string;
  iban: string;
  bic: string | null;
  amount: string;
  currency: string;
  /** ISO 11649 references, without spaces. */
  references: string[];
};
