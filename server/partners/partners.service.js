import {Dependencies, Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {HOUR_MS} from '../../core/access/index.js';
import {MAX_PARTNER_COUNT} from '../../core/validation/partners.js';
import {CLOCK} from '../common/index.js';
import {RateLimiter} from '../limits/rateLimiter.js';
import {StudySummaries} from '../sync/studySummaries.js';
import {createInviteCode} from '../users/inviteCode.js';
import {User} from '../users/user.entity.js';
import {createPartnerError} from './errors.js';
import {Partnership} from './partnership.entity.js';

const WRONG_CODE_LIMIT = {
  name: 'wrong-invite-codes',
  max: 10,
  windowMs: HOUR_MS,
  message: 'Too many wrong codes. Try again in an hour.',
};

const PARTNERS_SQL = `
  SELECT partnerships.id, users.id AS "userId",
    display_name AS "displayName", photo_url AS "photoUrl"
  FROM partnerships
  JOIN users ON users.id = CASE WHEN user_a = $1 THEN user_b ELSE user_a END
  WHERE $1 IN (user_a, user_b)
  ORDER BY partnerships.created_at DESC, partnerships.id`;

// Locking in id order prevents a deadlock when both users enter codes at once.
const LOCK_USERS_SQL = `
  SELECT id FROM users WHERE id = $1 OR invite_code = $2
  ORDER BY id FOR NO KEY UPDATE`;

const createPair = (...userIds) => {
  const [userA, userB] = userIds.sort();
  return {userA, userB};
};

const checkPartnerCount = async (manager, userId) => {
  const partnerCount = await manager.countBy(Partnership, [
    {userA: userId},
    {userB: userId},
  ]);
  if (partnerCount >= MAX_PARTNER_COUNT) {
    throw createPartnerError('too_many_partners');
  }
};

@Injectable()
@Dependencies(DataSource, CLOCK, RateLimiter, StudySummaries)
export class PartnersService {
  constructor(database, clock, rateLimiter, studySummaries) {
    this.database = database;
    this.clock = clock;
    this.rateLimiter = rateLimiter;
    this.studySummaries = studySummaries;
  }

  /** Returns `{id, displayName, photoUrl, streak, wordsKnown}` per partner; `id` is the partnership's. */
  async listPartners(userId) {
    const rows = await this.database.query(PARTNERS_SQL, [userId]);
    const summaries = await this.studySummaries.of(rows.map(row => row.userId));
    return rows.map(({userId: partnerId, ...partner}) => ({
      ...partner,
      ...summaries.get(partnerId),
    }));
  }

  arePartners(userId, otherUserId) {
    return this.database.manager.existsBy(
      Partnership,
      createPair(userId, otherUserId),
    );
  }

  async addPartner(user, inviteCode) {
    if (inviteCode === user.inviteCode) {
      throw createPartnerError('own_code');
    }
    // Counted before the lookup, so that parallel guesses cannot exceed the limit.
    await this.rateLimiter.consume(WRONG_CODE_LIMIT, user);
    if (await this.database.manager.existsBy(User, {inviteCode})) {
      await this.rateLimiter.refund(WRONG_CODE_LIMIT, user);
    }
    const partnership = await this.insertPartnership(user.id, inviteCode);
    const partners = await this.listPartners(user.id);
    return partners.find(({id}) => id === partnership.id);
  }

  insertPartnership(userId, inviteCode) {
    return this.database.transaction(async manager => {
      const lockedUsers = await manager.query(LOCK_USERS_SQL, [
        userId,
        inviteCode,
      ]);
      const partner = lockedUsers.find(({id}) => id !== userId);
      if (!partner) {
        throw createPartnerError('unknown_code');
      }
      const pair = createPair(userId, partner.id);
      if (await manager.existsBy(Partnership, pair)) {
        throw createPartnerError('already_partners');
      }
      await checkPartnerCount(manager, userId);
      await checkPartnerCount(manager, partner.id);
      return manager.save(Partnership, {...pair, createdAt: this.clock.now()});
    });
  }

  /** Returns the caller's new `{inviteCode}`, so the removed partner cannot link again. */
  removePartner(userId, id) {
    return this.database.transaction(async manager => {
      const {affected} = await manager.delete(Partnership, [
        {id, userA: userId},
        {id, userB: userId},
      ]);
      if (affected === 0) {
        throw createPartnerError('unknown_partner');
      }
      const inviteCode = createInviteCode();
      await manager.update(User, userId, {inviteCode});
      return {inviteCode};
    });
  }
}
