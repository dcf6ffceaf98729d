import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {codeIn, codeSchema, emailSchema, phoneSchema} from './signIn.js';

const messageOf = (schema, input) =>
  schema.safeParse(input).error?.issues[0].message;

test('a number is taken as people type or paste it', () => {
  const cases = {
    '+14155550100': [
      '+1 415-555-0100',
      '+1 (415) 555.0100',
      '(+1) 415/555 0100',
      '+1 415\u2013555\u20110100',
      '+1\u00a0415\u2212555\u20140100',
      '\u202a+1 415 555 0100\u202c\u200e',
      '\ufeff+1\u200b4155550100\n',
      '＋１（４１５）５５５－０１００',
      '001 415 555 0100',
      'tel:+1-415-555-0100',
    ],
    '+442079460000': ['+44 (0)20 7946 0000', '(+44) (0) 20 7946 0000'],
    '+390212345678': ['+39 02 1234 5678'],
    '+8613800138000': ['0086 138 0013 8000', '+86 138。0013。8000'],
  };
  for (const [number, inputs] of Object.entries(cases)) {
    for (const input of inputs) assert.equal(phoneSchema.parse(input), number);
  }
});

test('a bad number gets a message that names the cause', () => {
  const cases = [
    [
      /country code/,
      ['415 555 0100', '(020) 7946 0000', '１３８００１３８０００'],
    ],
    [/Enter your phone/, ['', '  ']],
    [
      /not a valid/,
      [
        '+',
        '+1 415',
        '+0 415 555 0100',
        '+1234567890123456',
        '++14155550100',
        '+1415555CALL',
        '+1415555\u00000100',
        '1'.repeat(999),
        14155550100,
        null,
      ],
    ],
  ];
  for (const [message, inputs] of cases) {
    for (const input of inputs)
      assert.match(messageOf(phoneSchema, input), message);
  }
});

test('separators between digits never change a number', () => {
  const separator = fc.constantFrom(
    '',
    ' ',
    '-',
    '.',
    '\u2013',
    '\u200e',
    '\u3000',
  );
  const pieces = fc.array(fc.tuple(separator, fc.nat(9)), {
    minLength: 6,
    maxLength: 14,
  });
  fc.assert(
    fc.property(pieces, typed => {
      const digits = typed.map(([, digit]) => digit).join('');
      assert.equal(
        phoneSchema.parse(`+4${typed.flat().join('')}`),
        `+4${digits}`,
      );
    }),
    {seed: 4},
  );
});

test('an e-mail address is trimmed and lower-cased', () => {
  for (const input of [
    ' Name@Example.COM\n',
    '\u200bname@example.com',
    'ｎａｍｅ＠example。com',
  ]) {
    assert.equal(emailSchema.parse(input), 'name@example.com');
  }
  assert.equal(
    emailSchema.parse("o'n+a@mail.xn--fiqs8s"),
    "o'n+a@mail.xn--fiqs8s",
  );
});

test('what is not exactly one e-mail address is refused', () => {
  for (const input of [
    '',
    'name',
    'name@example',
    'a b@example.com',
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    '\ud800@example.com',
    `${'a'.repeat(250)}@example.com`,
  ]) {
    assert.match(messageOf(emailSchema, input), /such as/);
  }
});

test('a code is six digits, however spaced', () => {
  for (const input of ['012345', ' 012 345 ', '012-345', '０１２３４５']) {
    assert.equal(codeSchema.parse(input), '012345');
  }
  for (const input of ['', '12345', '1234567', 'abcdef', 123456]) {
    assert.match(messageOf(codeSchema, input), /6-digit/);
  }
});

test('the code field takes typing, a pasted code and a pasted message', () => {
  const cases = [
    ['12', '1', '12'],
    ['12a', '12', '12'],
    ['1', '12', '1'],
    ['1234567', '123456', '123456'],
    ['12987 654', '12', '987654'],
    ['Within 10 minutes, enter 012345.', '', '012345'],
    ['验证码０１２３４５，10分钟内有效', '', '012345'],
  ];
  for (const [text, previous, code] of cases)
    assert.equal(codeIn(text, previous), code);
});
