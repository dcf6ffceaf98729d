import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {chromium} from '@playwright/test';
import which from 'which';

export const PHONE = {width: 390, height: 844};

const findChromium = () => {
  const path =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, {nothrow: true}))
      .find(Boolean);
  if (!path) {
    throw new Error('Put Chromium on PATH, or name it in CHROMIUM_PATH.');
  }
  return path;
};

const recordSounds = () => {
  window.sounds = [];
  const {play} = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    const record = () =>
      window.sounds.push({
        at: performance.now(),
        seconds: this.duration,
        rate: this.playbackRate,
      });
    this.addEventListener('playing', record, {once: true});
    return play.call(this);
  };
};

/** Console errors and warnings, crashes, and requests that leave this machine. */
const watchForProblems = context => {
  const problems = [];
  context.on('weberror', event => problems.push(event.error().stack));
  context.on('console', message => {
    // Chromium itself logs each refused or offline request.
    const isOurs = !message.text().startsWith('Failed to load resource');
    if (isOurs && ['error', 'warning'].includes(message.type())) {
      problems.push(message.text());
    }
  });
  context.on('request', request => {
    if (/^https?:\/\/(?!(127\.0\.0\.1|localhost):)/.test(request.url())) {
      problems.push(`A request to ${request.url()}`);
    }
  });
  return problems;
};

/** A phone-sized Chromium with storage of its own. Other options are Playwright's. */
export const openDevice = async ({
  appUrl,
  api,
  apiUrl = api.url,
  showPanel = false,
  ...options
}) => {
  // Installing a pack is many times slower in a context with no profile folder.
  const profile = await mkdtemp(join(tmpdir(), 'cidou-device-'));
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: findChromium(),
    viewport: PHONE,
    ...options,
  });
  const problems = watchForProblems(context);
  await context.addInitScript(recordSounds);
  await context.addInitScript(
    devOptions => (window.cidouDevOptions = devOptions),
    {apiUrl, showPanel},
  );
  const [page] = context.pages();

  /** Starts the app, killing it first if it is running. It works offline too. */
  const launch = async () => {
    await page.goto('about:blank');
    await page.goto(appUrl);
  };

  /** Signs in through Welcome. `who` is the body of POST /dev/login. */
  const signIn = async who => {
    const session = await api.login(who);
    const {email} = session.user;
    if (!page.url().startsWith(appUrl)) {
      await launch();
    }
    await page.getByRole('tab', {name: 'E-mail'}).click();
    await page.getByRole('textbox', {name: 'E-mail address'}).fill(email);
    await page.getByRole('button', {name: 'Send code'}).click();
    const codeField = page.getByRole('textbox', {name: 'Six-digit code'});
    await codeField.waitFor();
    const {text} = (await api.get('/dev/outbox')).find(({to}) => to === email);
    await codeField.fill(text.match(/\d{6}/)[0]);
    await codeField.waitFor({state: 'detached'});
    return session;
  };

  return {
    page,
    context,
    problems,
    launch,
    signIn,
    setOffline: offline => context.setOffline(offline),
    openTab: name => page.getByRole('tab', {name, exact: true}).click(),
    sounds: () => page.evaluate(() => window.sounds),
    close: async () => {
      await context.close();
      await rm(profile, {recursive: true, force: true, maxRetries: 3});
    },
  };
};
