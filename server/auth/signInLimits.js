import {DAY_MS, MINUTE_MS} from '../../core/access/index.js';

export const COOLDOWN = {
  name: 'code-tries',
  max: 5,
  windowMs: DAY_MS,
  cooldownMs: MINUTE_MS,
  code: 'too_many_attempts',
  message: 'Too many wrong codes.',
};

// One address reaches its own cap long before the identifier's, so a stranger
// can't lock the owner out. A whole campus or carrier may share an address.
const daily = (name, message, maxima) => (identifier, address) =>
  Object.entries({pair: `${identifier} ${address}`, identifier, address}).map(
    ([scope, subject]) => [
      {name: `${name}-${scope}`, max: maxima[scope], windowMs: DAY_MS, message},
      subject,
    ],
  );

export const sendLimits = daily(
  'code-sends',
  'Too many codes were asked for today.',
  {pair: 10, identifier: 40, address: 500},
);

export const wrongTryLimits = daily(
  'wrong-codes',
  'Too many wrong codes today.',
  {pair: 15, identifier: 60, address: 300},
);
