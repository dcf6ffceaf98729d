import assert from 'node:assert/strict';
import {text as readText} from 'node:stream/consumers';
import {test} from 'node:test';
import fc from 'fast-check';
import {stripThinkBlock} from './stripThinkBlock.js';

const REPLY = '<b> 你好\n再见';
const PREFIXES = ['', '\n', '<think>\n\n</think>\n\n', ' <think>a < b</think>'];

test('a think block is removed at any chunk size', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...PREFIXES),
      fc.integer({min: 1, max: 12}),
      async (prefix, chunkSize) => {
        const chunks = (prefix + REPLY).match(
          new RegExp(`.{1,${chunkSize}}`, 'gs'),
        );
        assert.equal(await readText(stripThinkBlock(chunks)), REPLY);
      },
    ),
    {seed: 6},
  ));
