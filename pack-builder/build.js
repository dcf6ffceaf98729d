import {BuildError} from './BuildError.js';
import {buildFullPack} from './buildFullPack.js';
import {readFolders} from './settings.js';

try {
  const {file, manifest} = await buildFullPack({
    ...readFolders(),
    log: console.log,
  });
  const megabytes = (manifest.sizeBytes / 1e6).toFixed(1);
  console.log(
    `Built ${file} (${megabytes} MB) in ${Math.round(process.uptime())} s`,
  );
  console.log(`sha256 ${manifest.sha256}`);
} catch (error) {
  console.error(error instanceof BuildError ? error.message : error);
  process.exitCode = 1;
}
