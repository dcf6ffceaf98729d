import {createOcr} from './camera/createOcr.js';
import {loadOperatorModule} from './config/loadOperatorModule.js';
import {readSettings, SettingsError} from './config/settings.js';
import {createServer} from './createServer.js';
import {createLanguageModel} from './language-model/createLanguageModel.js';
import {createSmtpMail} from './mail/smtpMail.js';
import {stopOnSignal} from './stopOnSignal.js';

try {
  const settings = readSettings(process.env, ['smtpUrl', 'mailFrom']);
  const app = await createServer({
    settings,
    mail: createSmtpMail(settings),
    sms: await loadOperatorModule({
      variable: 'CIDOU_SMS_MODULE',
      path: settings.smsModule,
      exportName: 'send',
    }),
    receipts: await loadOperatorModule({
      variable: 'CIDOU_RECEIPTS_MODULE',
      path: settings.receiptsModule,
      exportName: 'verify',
    }),
    languageModel: await createLanguageModel(settings),
    ocr: await createOcr(settings),
  });
  await app.listen(settings.port, settings.host);
  stopOnSignal(app);
  console.log(`Cidou is listening at ${await app.getUrl()}`);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
