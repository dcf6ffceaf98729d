import {subtle, timingSafeEqual} from 'node:crypto';
import {Dependencies, Injectable} from '@nestjs/common';
import {jwtVerify, SignJWT} from 'jose';
import {MINUTE_MS} from '../../core/access/index.js';
import {ACCESS_TOKEN_MINUTES} from '../../core/validation/signIn.js';
import {CLOCK, SETTINGS} from '../common/index.js';
import {createKeyedHash} from '../common/keyedHash.js';

const ACCESS_TOKEN_MS = ACCESS_TOKEN_MINUTES * MINUTE_MS;

/** Both tokens are signed and name a session and its generation, so neither is stored. */
@Injectable()
@Dependencies(SETTINGS, CLOCK)
export class Tokens {
  constructor({tokenSecret}, clock) {
    this.clock = clock;
    this.sign = createKeyedHash(tokenSecret);
    this.key = subtle.importKey(
      'raw',
      Buffer.from(tokenSecret),
      {name: 'HMAC', hash: 'SHA-256'},
      false,
      ['sign', 'verify'],
    );
  }

  async issue({id, generation}) {
    const accessToken = await new SignJWT({sid: id, generation})
      .setProtectedHeader({alg: 'HS256'})
      .setIssuedAt(this.clock.now())
      .setExpirationTime(new Date(this.clock.now().getTime() + ACCESS_TOKEN_MS))
      .sign(await this.key);
    return {accessToken, refreshToken: this.refreshTokenOf(id, generation)};
  }

  async readAccessToken(token) {
    try {
      const {payload} = await jwtVerify(token, await this.key, {
        algorithms: ['HS256'],
        currentDate: this.clock.now(),
      });
      return {id: payload.sid, generation: payload.generation};
    } catch {
      return null;
    }
  }

  readRefreshToken(token) {
    const [id, digits] = token.split('.');
    const generation = Number(digits);
    const given = Buffer.from(token);
    const genuine = Buffer.from(this.refreshTokenOf(id, generation));
    return given.length === genuine.length && timingSafeEqual(given, genuine)
      ? {id, generation}
      : null;
  }

  refreshTokenOf(id, generation) {
    return `${id}.${generation}.${this.sign('refresh', id, generation)}`;
  }
}
