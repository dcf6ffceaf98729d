import {Module} from '@nestjs/common';
import {createKeyedHash} from './keyedHash.js';

export const SETTINGS = Symbol('settings');
/** `now()` gives a Date. */
export const CLOCK = Symbol('clock');
/** `send({to, subject, text})` rejects when the message was not accepted. */
export const MAIL = Symbol('mail');
/** `send({to, text})`, or null when sign-in is by e-mail only. */
export const SMS = Symbol('sms');
/** `verify(receipt)` as in docs/subscriptions.md, or null with no store. */
export const RECEIPTS = Symbol('receipts');
export const LANGUAGE_MODEL = Symbol('languageModel');
export const OCR = Symbol('ocr');
/** `(...texts)` gives a hash that can't be matched without the server's secret. */
export const KEYED_HASH = Symbol('keyedHash');

/** Makes what an entry point handed in injectable everywhere. */
@Module({})
export class PartsModule {
  static of(parts) {
    const providers = [
      [SETTINGS, parts.settings],
      [CLOCK, parts.clock],
      [MAIL, parts.mail],
      [SMS, parts.sms],
      [RECEIPTS, parts.receipts],
      [LANGUAGE_MODEL, parts.languageModel],
      [OCR, parts.ocr],
      [KEYED_HASH, createKeyedHash(parts.settings.hashSecret)],
    ].map(([provide, part]) => ({provide, useValue: part ?? null}));
    return {module: PartsModule, global: true, providers, exports: providers};
  }
}
