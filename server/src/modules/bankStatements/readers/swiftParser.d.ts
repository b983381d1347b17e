// The package has no types. These are the fields that the MT940 reader uses.
declare module '@centrapay/swift-parser' {
  type Decimal = { toFixed(decimalCount: number): string };

  export type SwiftTransaction = {
    /** The value date. */
    date: Date;
    entryDate: Date | '';
    /** Negative for the marks D and RC. */
    amount: Decimal;
    isReversal: boolean;
    reference: string;
    bankReference: string;
    extraDetails: string;
  };

  export type SwiftStatement = {
    accountIdentification?: string;
    currency?: string;
    openingBalance?: Decimal;
    closingBalance?: Decimal;
    closingBalanceDate?: Date;
    transactions: SwiftTransaction[];
  };

  const swiftParser: { parse(options: { type: 'mt940'; data: string }): SwiftStatement[] };
  export default swiftParser;
}
