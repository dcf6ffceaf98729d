import {readFileSync} from 'node:fs';

/** The lines of a text, without empty ones and # comments. */
export const dataLines = text =>
  text.split(/\r?\n/).filter(line => line && !line.startsWith('#'));

export const readLines = file => dataLines(readFileSync(file, 'utf8'));

export const readTabbed = file => readLines(file).map(line => line.split('\t'));
