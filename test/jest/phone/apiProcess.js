// Forked by startApi.js, because Jest cannot load modules that use `import.meta`.
import {startDevApi} from '../../support/devApi.js';
import {drawMenu} from '../../support/images.js';
import {buildTestPack} from '../../support/pack.js';

const pack = await buildTestPack();
const menuJpeg = await drawMenu();
const api = await startDevApi({packDir: pack.directory});

process.once('disconnect', api.close);
process.send({url: api.url, menuJpeg});
