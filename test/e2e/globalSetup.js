import {buildTestPack} from '../support/pack.js';
import {startWebApp} from '../support/webApp.js';

export default async () => {
  const [app, pack] = await Promise.all([startWebApp(), buildTestPack()]);
  process.env.CIDOU_TEST_APP_URL = app.url;
  process.env.CIDOU_TEST_PACK_DIR ??= pack.directory;
  return app.close;
};
