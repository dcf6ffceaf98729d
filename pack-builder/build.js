import {recordedVoice} from './audio/index.js';
import {BuildError} from './BuildError.js';
import {buildPack} from './buildPack.js';
import {readAllSources} from './readers/index.js';
import {readFolders} from './settings.js';
import {ensureRecordings, ensureTexts} from './sources/index.js';

const {sourcesDirectory, packDirectory, cacheDirectory} = readFolders();
const {log} = console;

try {
  await ensureTexts({directory: sourcesDirectory, log});
  await ensureRecordings({directory: sourcesDirectory, log});
  log(`Reading the sources in ${sourcesDirectory}`);
  const {file, manifest} = await buildPack({
    sources: readAllSources(sourcesDirectory),
    voice: recordedVoice(sourcesDirectory),
    directory: packDirectory,
    cacheDirectory,
    log,
  });
  log(
    `Built ${file} (${(manifest.sizeBytes / 1e6).toFixed(1)} MB) in ${Math.round(process.uptime())} s`,
  );
  log(`sha256 ${manifest.sha256}`);
} catch (error) {
  console.error(error instanceof BuildError ? error.message : error);
  process.exitCode = 1;
}
