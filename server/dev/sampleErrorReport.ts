import type { ErrorReport } from '../src/modules/system/system.schemas.js';

export const SAMPLE_ERROR_REPORT: ErrorReport = {
  source: 'render',
  errorName: 'TypeError',
  errorCode: 'ENOENT',
  frames: [
    { functionName: 'InvoiceCard', line: 1, column: 48_211 },
    { functionName: 'renderWithHooks', line: 1, column: 9130 },
  ],
  appVersion: '1.2.0',
  buildNumber: 7,
  os: 'android',
  osVersion: '35',
};
