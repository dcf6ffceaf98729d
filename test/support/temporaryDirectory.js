import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Creates an empty directory that is removed when the test of `context` ends. */
export const createTemporaryDirectory = context => {
  const directory = mkdtempSync(path.join(tmpdir(), 'cidou-test-'));
  context.after(() => rmSync(directory, {recursive: true, force: true}));
  return directory;
};
