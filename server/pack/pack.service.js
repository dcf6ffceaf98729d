import {readFile, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {Dependencies, Injectable, Logger} from '@nestjs/common';
import {MANIFEST_FILE, packFileName} from '../../core/pack/format.js';
import {publishedManifestSchema} from '../../core/validation/pack.js';
import {ApiError, SETTINGS} from '../common/index.js';

@Injectable()
@Dependencies(SETTINGS)
export class PackService {
  logger = new Logger('Pack');

  constructor(settings) {
    this.directory = settings.packDir;
  }

  /** Read at each call, so that publishing needs no restart. A half-copied pack is not offered. */
  async currentManifest() {
    try {
      const text = await readFile(join(this.directory, MANIFEST_FILE), 'utf8');
      const manifest = publishedManifestSchema.parse(JSON.parse(text));
      const name = packFileName(manifest.version);
      const {size} = await stat(join(this.directory, name));
      if (size !== manifest.sizeBytes) {
        throw new Error(`${name} has ${size} of ${manifest.sizeBytes} bytes`);
      }
      return manifest;
    } catch (error) {
      this.logger.warn(`No pack to offer: ${error.message}`);
      throw new ApiError(
        503,
        'no_pack',
        "The dictionary isn't available just now. Try again soon.",
        {retryAfter: 30},
      );
    }
  }
}
