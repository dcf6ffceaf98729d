import {countPack} from './countPack.js';
import {readFolders} from './settings.js';
import {currentPack} from './write/publish.js';

const {packDirectory} = readFolders();
const pack = currentPack(packDirectory);

if (pack) {
  console.log(JSON.stringify(countPack(pack)));
} else {
  console.error(
    `There is no pack in ${packDirectory}. Run "npm run pack:build" first.`,
  );
  process.exitCode = 1;
}
