import { BaseSequencer } from 'vitest/node';

// Each of these runs for 10 to 80 s, so one that started late would end long after the others.
const SLOW_FILE_PATTERN = /\/(access|relay|spoolDirectories|\w+\.property)\.test\.ts$/;

/** Vitest otherwise orders files by size, until it has recorded their durations. */
export class SlowFilesFirstSequencer extends BaseSequencer {
  async sort(files) {
    const sortedFiles = await super.sort(files);
    const isSlow = file => SLOW_FILE_PATTERN.test(file.moduleId);
    return [...sortedFiles.filter(isSlow), ...sortedFiles.filter(file => !isSlow(file))];
  }
}
