import {register} from 'node:module';

register('./fakes/resolveHook.js', import.meta.url);

/** The iOS and Android adapter, loaded with fakes of its native modules. */
export const {packFiles} =
  await import('../../../src/platform/native/packFiles.js');
