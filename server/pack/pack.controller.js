import {Bind, Controller, Dependencies, Get, Param, Res} from '@nestjs/common';
import {packEtag} from '../../core/download/chunks.js';
import {packFileName} from '../../core/pack/format.js';
import {packVersionSchema} from '../../core/validation/pack.js';
import {ApiError, CurrentUser} from '../common/index.js';
import {RateLimiter} from '../limits/rateLimiter.js';
import {PackService} from './pack.service.js';

// A download is one request, and one more after each drop.
export const PACK_REQUESTS = {
  name: 'pack',
  max: 600,
  windowMs: 3_600_000,
  message: 'Too many downloads. Try again later.',
};

const packGone = () =>
  new ApiError(
    404,
    'pack_gone',
    'That version of the dictionary is not available.',
  );

const refusalFor = error => {
  if (error.status === 416) {
    return new ApiError(
      416,
      'bad_range',
      'That range is outside the dictionary file.',
    );
  }
  return error.status === 404 ? packGone() : error;
};

@Controller('dict')
@Dependencies(PackService, RateLimiter)
export class PackController {
  constructor(packs, limiter) {
    this.packs = packs;
    this.limiter = limiter;
  }

  @Get('manifest')
  async manifest() {
    const manifest = await this.packs.currentManifest();
    return {...manifest, url: `/dict/packs/${manifest.version}`};
  }

  @Get('packs/:version')
  @Bind(CurrentUser(), Param('version'), Res())
  async file(user, version, response) {
    if (!packVersionSchema.safeParse(version).success) {
      throw packGone();
    }
    await this.limiter.consume(PACK_REQUESTS, user);

    const options = {
      root: this.packs.directory,
      lastModified: false,
      headers: {
        'Cache-Control': 'private, max-age=31536000, immutable, no-transform',
        'Content-Type': 'application/vnd.sqlite3',
        ETag: packEtag(version),
      },
    };
    const error = await new Promise(resolve =>
      response.sendFile(packFileName(version), options, resolve),
    );
    // Devices hang up all the time, which is no fault of ours.
    if (error && !response.destroyed && error.code !== 'ECONNABORTED') {
      if (!response.headersSent) {
        response.set('Cache-Control', 'no-store').removeHeader('ETag');
      }
      throw refusalFor(error);
    }
  }
}
