import { Platform } from 'react-native';
import { buildNumber, version as appVersion } from '../../../app.json';
import type { ErrorReport, ErrorSource } from '../../types/errorReports';

const FRAME_MAX_COUNT = 30;
const IDENTIFIER = /^[\w$.-]{1,80}$/;
// Hermes writes "at name (address at bundle:line:column)".
const STACK_FRAME = /^ +at (\S+) .*:(\d+):(\d+)\)$/gm;

function toIdentifier(value: unknown): string | undefined {
  return typeof value === 'string' && IDENTIFIER.test(value) ? value : undefined;
}

function parseFrames({ stack = '', message }: Error): ErrorReport['frames'] {
  // The stack starts with the message, whose lines could look like frames.
  const matches = [...stack.replace(message, '').matchAll(STACK_FRAME)];
  return matches.slice(0, FRAME_MAX_COUNT).map(([, functionName, line, column]) => ({
    functionName: toIdentifier(functionName) ?? 'anonymous',
    line: Number(line),
    column: Number(column),
  }));
}

/** Omits the error's message, because it can quote a name, an address or a file name. */
export function createErrorReport(error: unknown, source: ErrorSource): ErrorReport {
  const context = {
    source,
    appVersion,
    buildNumber,
    os: Platform.OS,
    osVersion: String(Platform.Version),
  };
  if (!(error instanceof Error)) {
    return { ...context, errorName: typeof error, frames: [] };
  }
  return {
    ...context,
    errorName: toIdentifier(error.name) ?? 'Error',
    errorCode: 'code' in error ? toIdentifier(error.code) : undefined,
    frames: parseFrames(error),
  };
}
