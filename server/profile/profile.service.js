import {randomUUID} from 'node:crypto';
import {Dependencies, Injectable, NotFoundException} from '@nestjs/common';
import sharp from 'sharp';
import {DataSource} from 'typeorm';
import {HOUR_MS} from '../../core/access/index.js';
import {PHOTO_SIDE_PIXELS} from '../../core/validation/profile.js';
import {notAnImage} from '../common/index.js';
import {RateLimiter} from '../limits/rateLimiter.js';
import {PartnersService} from '../partners/partners.service.js';
import {User} from '../users/user.entity.js';
import {Photo} from './photo.entity.js';

const UPLOAD_LIMIT = {
  name: 'photo-uploads',
  max: 60,
  windowMs: HOUR_MS,
  message: "That's a lot of new photos. Try again in an hour.",
};

// sharp writes no metadata by default, which removes the EXIF location.
const encodeSquareJpeg = async imageBytes => {
  try {
    return await sharp(imageBytes)
      .autoOrient()
      .resize(PHOTO_SIDE_PIXELS, PHOTO_SIDE_PIXELS, {fit: 'cover'})
      .flatten({background: 'white'})
      .jpeg()
      .toBuffer();
  } catch {
    throw notAnImage();
  }
};

@Injectable()
@Dependencies(DataSource, RateLimiter, PartnersService)
export class ProfileService {
  constructor(database, rateLimiter, partners) {
    this.database = database;
    this.rateLimiter = rateLimiter;
    this.partners = partners;
  }

  async renameUser(user, displayName) {
    await this.database.manager.update(User, user.id, {displayName});
    return {...user, displayName};
  }

  async replacePhoto(user, imageBytes) {
    await this.rateLimiter.consume(UPLOAD_LIMIT, user);
    const photo = {
      userId: user.id,
      id: randomUUID(),
      jpeg: await encodeSquareJpeg(imageBytes),
    };
    const photoUrl = `/photos/${photo.id}`;
    await this.database.transaction(async manager => {
      await manager.update(User, user.id, {photoUrl});
      await manager.upsert(Photo, photo, ['userId']);
    });
    return {photoUrl};
  }

  /** Returns the JPEG to its owner or a partner. Anyone else gets the 404 of an unknown id. */
  async readPhoto(viewerId, photoId) {
    const photo = await this.database.manager.findOneBy(Photo, {id: photoId});
    const isVisible =
      photo &&
      (photo.userId === viewerId ||
        (await this.partners.arePartners(viewerId, photo.userId)));
    if (!isVisible) {
      throw new NotFoundException();
    }
    return photo.jpeg;
  }
}
