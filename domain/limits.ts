export const LIMITS = {
  requestBytes: 1024 * 1024,
  nameLength: 200,
  noteLength: 2000,
  batchUnits: 1000,
  invoiceLines: 200,
  pageRows: 100,
  amount: '1000000000000',
  pdfRows: 20_000,
} as const;
