import {createPackDirectory} from '../support/download/packDirectory.js';
import {
  NO_PACKS,
  PACK_FILES_CONTRACT,
} from '../support/download/packFilesContract.js';
import {test} from './fixtures.js';

/** Returns an object whose `methodNames` call those of the in-page object `handle`. */
const createPageProxy = (handle, methodNames) => {
  const proxy = {};
  for (const methodName of methodNames) {
    proxy[methodName] = (...args) =>
      handle.evaluate((object, call) => object[call.methodName](...call.args), {
        methodName,
        args,
      });
  }
  return proxy;
};

const getBrowserPackFiles = async page => {
  const handle = await page.evaluateHandle(
    () => window.cidouPlatform.packFiles,
  );
  const methodNames = await handle.evaluate(files => Object.keys(files));
  const open = async manifest => {
    const connectionHandle = await handle.evaluateHandle(
      (files, pack) => files.open(pack),
      manifest,
    );
    return createPageProxy(connectionHandle, ['get', 'exec', 'close']);
  };
  return {...createPageProxy(handle, methodNames), open};
};

// The cases are steps of one test because each test launches its own browser and API.
test('browser packFiles passes the adapter contract', async ({
  device,
  page,
}) => {
  const packDirectory = createPackDirectory();
  const pack = packDirectory.publishPack();
  const otherPack = packDirectory.publishPack();
  packDirectory.deleteDirectory();
  await device.launch();
  await page.getByRole('button', {name: 'Send code'}).waitFor();
  const files = await getBrowserPackFiles(page);

  for (const [title, runCase] of Object.entries(PACK_FILES_CONTRACT)) {
    await test.step(title, () => runCase(files, pack, otherPack));
    await files.keepOnly(NO_PACKS);
  }
});
