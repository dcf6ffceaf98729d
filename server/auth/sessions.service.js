import {randomUUID} from 'node:crypto';
import {Dependencies, Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {DAY_MS, MINUTE_MS} from '../../core/access/index.js';
import {ApiError, CLOCK} from '../common/index.js';
import {buildColumnList} from '../database/buildColumnList.js';
import {User} from '../users/user.entity.js';
import {Session} from './session.entity.js';
import {Tokens} from './tokens.js';

const IDLE_LIFETIME_MS = 400 * DAY_MS;
const OVERLAP_MS = MINUTE_MS;

const SELECT_SESSION_WITH_USER = `
  SELECT generation, received_at AS "receivedAt", ${buildColumnList(User)}
  FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE sessions.id = $1 AND sessions.expires_at > $2`;

const createUnauthorizedError = () =>
  new ApiError(401, 'unauthorized', 'Sign in to continue.');

@Injectable()
@Dependencies(DataSource, CLOCK, Tokens)
export class SessionsService {
  constructor(database, clock, tokens) {
    this.sessions = database.getRepository(Session);
    this.clock = clock;
    this.tokens = tokens;
  }

  async start(user) {
    const session = {id: randomUUID(), userId: user.id, ...this.renewed(0)};
    await this.sessions.insert(session);
    return {...(await this.tokens.issue(session)), user};
  }

  /** Reads the session's row each time, so that ending it works at once. */
  async userOf(accessToken) {
    const claim = await this.tokens.readAccessToken(accessToken);
    const session = await this.getSession(claim);
    if (!session.receivedAt && claim.generation === session.generation) {
      await this.sessions.update(claim, {receivedAt: this.clock.now()});
    }
    return session.user;
  }

  /**
   * A token whose reply may have been lost gets the same successor again.
   * Any other old token must be a copy, and ends the session.
   */
  async refresh(refreshToken) {
    const claim = this.tokens.readRefreshToken(refreshToken);
    const session = await this.getSession(claim);
    const generation = claim.generation + 1;
    const wasReceived =
      session.receivedAt && this.clock.now() - session.receivedAt > OVERLAP_MS;

    if (claim.generation === session.generation) {
      await this.sessions.update(claim, this.renewed(generation));
    } else if (generation !== session.generation || wasReceived) {
      await this.sessions.delete(session.id);
      throw createUnauthorizedError();
    }
    const tokens = await this.tokens.issue({id: session.id, generation});
    return {...tokens, user: session.user};
  }

  /** The id alone will do, so a device that signed out offline keeps no token. */
  async end({refreshToken, sessionId}) {
    const id = sessionId ?? this.tokens.readRefreshToken(refreshToken)?.id;
    if (id) await this.sessions.delete(id);
  }

  /** Throws a 401 unless `claim` names an unexpired session. */
  async getSession(claim) {
    if (!claim) throw createUnauthorizedError();
    const [row] = await this.sessions.query(SELECT_SESSION_WITH_USER, [
      claim.id,
      this.clock.now(),
    ]);
    if (!row) throw createUnauthorizedError();
    const {generation, receivedAt, ...user} = row;
    return {id: claim.id, generation, receivedAt, user};
  }

  renewed(generation) {
    const expiresAt = new Date(this.clock.now().getTime() + IDLE_LIFETIME_MS);
    return {generation, receivedAt: null, expiresAt};
  }
}
