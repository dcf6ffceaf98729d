import {randomInt} from 'node:crypto';
import {Dependencies, Injectable, Logger} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {MINUTE_MS} from '../../core/access/index.js';
import {CODE_LENGTH, CODE_MINUTES} from '../../core/validation/signIn.js';
import {ApiError, CLOCK, describeError, KEYED_HASH} from '../common/index.js';
import {RateLimiter} from '../limits/rateLimiter.js';
import {COOLDOWN, sendLimits, wrongTryLimits} from './signInLimits.js';

// A new code replaces only the one asked for from the same address, so that a
// stranger's request doesn't cancel the owner's. The newest three count.
const SAVE_CODE = `
  INSERT INTO sign_in_codes (identifier_hash, code_hash, address_hash, expires_at)
  VALUES ($1, $2, $3, $4)
  ON CONFLICT (identifier_hash, address_hash)
  DO UPDATE SET code_hash = $2, expires_at = $4`;

const USE_CODE = `
  DELETE FROM sign_in_codes WHERE identifier_hash = $1 AND $2 IN (
    SELECT code_hash FROM sign_in_codes
    WHERE identifier_hash = $1 AND expires_at > $3
    ORDER BY expires_at DESC LIMIT 3)`;

const messageFor = (to, code) => ({
  to,
  subject: 'Your Cidou sign-in code',
  text: `Your Cidou code is ${code}. It lasts ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
});

/** One-time codes. Nothing here depends on whether an account exists. */
@Injectable()
@Dependencies(DataSource, CLOCK, KEYED_HASH, RateLimiter)
export class CodesService {
  logger = new Logger('Codes');

  constructor(database, clock, keyedHash, limiter) {
    this.database = database;
    this.clock = clock;
    this.keyedHash = keyedHash;
    this.limiter = limiter;
  }

  async send(sender, identifier, address) {
    const limits = sendLimits(identifier, address);
    await this.limiter.consumeAll(limits);
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0',
    );
    await this.database.query(SAVE_CODE, [
      ...this.hashesOf(identifier, code),
      this.keyedHash('address', address),
      new Date(this.clock.now().getTime() + CODE_MINUTES * MINUTE_MS),
    ]);
    try {
      await sender.send(messageFor(identifier, code));
    } catch (error) {
      this.logger.warn(`Not sent: ${describeError(error)}`);
      await this.refund(limits);
      throw new ApiError(
        503,
        'not_sent',
        'We could not send the code. Check what you typed and try again.',
      );
    }
    return {expiresIn: CODE_MINUTES * 60};
  }

  /** A try is counted before it is checked, so parallel guesses gain nothing. */
  async verify(identifier, code, address) {
    const cooldown = [COOLDOWN, `${identifier} ${address}`];
    const limits = wrongTryLimits(identifier, address);
    const [tries] = await this.limiter.consumeAll([cooldown, ...limits]);
    const [, usedCodes] = await this.database.query(USE_CODE, [
      ...this.hashesOf(identifier, code),
      this.clock.now(),
    ]);
    if (usedCodes > 0) {
      await this.limiter.reset(...cooldown);
      await this.refund(limits);
    } else if (tries.remaining === 0) {
      throw this.limiter.refusal(COOLDOWN, tries.resetsAt);
    } else {
      throw new ApiError(
        401,
        'wrong_code',
        'That code is wrong or has expired.',
      );
    }
  }

  refund(limits) {
    return Promise.all(limits.map(use => this.limiter.refund(...use)));
  }

  hashesOf(identifier, code) {
    return [
      this.keyedHash('identifier', identifier),
      this.keyedHash('code', identifier, code),
    ];
  }
}
