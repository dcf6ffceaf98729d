import {randomUUID} from 'node:crypto';
import {Dependencies, Injectable} from '@nestjs/common';
import {getRepositoryToken} from '@nestjs/typeorm';
import {In} from 'typeorm';
import {MAX_RECENT_SCANS} from '../../core/validation/camera.js';
import {CLOCK} from '../common/index.js';
import {CameraScan} from './scan.entity.js';

const buildNewestFirstQuery = user => ({
  where: {userId: user.id},
  order: {createdAt: 'DESC', id: 'DESC'},
});

/** Stores the text of each user's last MAX_RECENT_SCANS scans, and no image. */
@Injectable()
@Dependencies(getRepositoryToken(CameraScan), CLOCK)
export class ScansService {
  constructor(scans, clock) {
    this.scans = scans;
    this.clock = clock;
  }

  listScans(user) {
    return this.scans.find({
      ...buildNewestFirstQuery(user),
      take: MAX_RECENT_SCANS,
    });
  }

  /** Inserts a scan, deletes the expired ones and returns `{id, createdAt}`. */
  async saveScan(user, lines) {
    const scan = {id: randomUUID(), createdAt: this.clock.now()};
    await this.scans.insert({...scan, userId: user.id, lines});
    const expiredScans = await this.scans.find({
      ...buildNewestFirstQuery(user),
      select: {id: true},
      skip: MAX_RECENT_SCANS,
    });
    await this.scans.delete({id: In(expiredScans.map(({id}) => id))});
    return scan;
  }

  async deleteScan(user, id) {
    await this.scans.delete({id, userId: user.id});
  }
}
