import {Dependencies, Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {CLOCK} from '../common/index.js';
import {EntitlementService} from '../entitlement/entitlement.service.js';
import {createInviteCode} from './inviteCode.js';
import {User} from './user.entity.js';

@Injectable()
@Dependencies(DataSource, CLOCK, EntitlementService)
export class UsersService {
  constructor(database, clock, entitlements) {
    this.database = database;
    this.users = database.getRepository(User);
    this.clock = clock;
    this.entitlements = entitlements;
  }

  /** `identifier` is `{phone}` or `{email}`. */
  async findOrCreate(identifier) {
    const user = await this.users.findOneBy(identifier);
    if (user) return user;
    // Nothing is inserted after a parallel sign-in or a clash of invite codes.
    await this.users
      .createQueryBuilder()
      .insert()
      .values({
        ...identifier,
        inviteCode: createInviteCode(),
        createdAt: this.clock.now(),
      })
      .orIgnore()
      .execute();
    return this.findOrCreate(identifier);
  }

  onboard(user, answers) {
    const changes = {...answers, onboarded: true};
    return this.database.transaction(async manager => {
      await manager.update(User, user.id, changes);
      await this.entitlements.startTrial(user, manager);
      return {...user, ...changes};
    });
  }

  /** Every row of the account cascades from this one. */
  async delete(user) {
    await this.users.delete(user.id);
  }
}
