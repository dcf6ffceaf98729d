import {openDictionary} from '../../../core/dictionary/index.js';
import {createDownloader, phaseOf} from '../../../core/download/index.js';
import {sha256} from '../../../pack-builder/sha256.js';
import {handIn} from '../../../src/config/outside.js';
import {fetchWithSession} from '../../../src/services/http/index.js';
import {saveTokens} from '../../../src/services/http/tokens.js';
import {createFakeClock} from './fakeClock.js';
import {mountEmptyDisk, unmountDisk} from './fakes/expo-file-system.js';
import {closeAllDatabases} from './fakes/expo-sqlite.js';
import {packFiles} from './nativePackFiles.js';

/** Points the app's HTTP client at `apiUrl`, signed in with `session`. */
export const configureHttpClient = (apiUrl, session) => {
  const tokenStorage = {write: async () => {}, clear: async () => {}};
  handIn({apiUrl, platform: {tokenStorage}});
  return saveTokens(session);
};

/** Runs the real downloader, native file adapter and HTTP client in a killable app. */
export class SimulatedPhone {
  clock = createFakeClock();
  /** The value of `random()`. 1 disables backoff jitter. */
  randomValue = 1;
  /** `hooks[name]` is awaited before each call of the dependency method `name`. */
  hooks = {};
  phaseHistory = [];
  /** Pack bytes that the downloader has read, over all requests and launches. */
  receivedBytes = 0;
  /** The body offset at which a read is pending, or null. */
  pendingReadOffset = null;
  downloader = null;
  dictionary = null;

  #storedValues = new Map();
  #conditions = {online: true, metered: false, signedIn: true};
  #processId = null;
  #bodyReader = null;

  constructor() {
    mountEmptyDisk();
  }

  get isAppRunning() {
    return this.#processId !== null;
  }

  get packState() {
    return this.downloader.store.getState();
  }

  get phase() {
    return phaseOf(this.packState);
  }

  /** Kills the app if it is running, then starts it on the same disk and storage. */
  async launchApp() {
    this.killApp();
    this.#processId = Symbol('process');
    this.downloader = this.#createDownloader(this.#processId);
    this.downloader.store.subscribe(() => {
      if (this.phase !== this.phaseHistory.at(-1)) {
        this.phaseHistory.push(this.phase);
      }
    });
    await this.downloader.restoreState();
    this.downloader.setConditions(this.#conditions);
  }

  killApp() {
    this.#processId = null;
    this.dictionary = null;
    this.#bodyReader?.cancel().catch(() => {});
    closeAllDatabases();
  }

  setConditions(changes) {
    Object.assign(this.#conditions, changes);
    this.downloader.setConditions(changes);
  }

  /** Starts the download and waits until it is installed, failed or blocked. */
  async runDownload(options) {
    await this.downloader.startDownload(options);
    await this.downloader.waitUntilIdle();
  }

  close() {
    this.killApp();
    unmountDisk();
  }

  #createDownloader(processId) {
    const bindMethods = methods => this.#bindToProcess(processId, methods);
    return createDownloader({
      files: {
        ...bindMethods(packFiles),
        bytesToInstall: packFiles.bytesToInstall,
      },
      storage: bindMethods({
        get: async key => JSON.parse(this.#storedValues.get(key) ?? 'null'),
        set: async (key, value) =>
          this.#storedValues.set(key, JSON.stringify(value)),
      }),
      ...bindMethods({
        request: (path, init) => this.#sendRequest(processId, path, init),
        sha256: async bytes => sha256(bytes),
      }),
      clock: this.clock,
      random: () => this.randomValue,
      openDictionary,
      onSwitch: dictionary => {
        this.dictionary = dictionary;
      },
      onSetback: () => {},
    });
  }

  /** Wraps async `methods` so that they neither run nor settle once `processId` is killed. */
  #bindToProcess(processId, methods) {
    const blockIfKilled = async () => {
      if (this.#processId !== processId) {
        await new Promise(() => {});
      }
    };
    const boundMethods = {};
    for (const [name, method] of Object.entries(methods)) {
      boundMethods[name] = async (...args) => {
        await this.hooks[name]?.(...args);
        await blockIfKilled();
        return method(...args).finally(blockIfKilled);
      };
    }
    return boundMethods;
  }

  /** `fetchWithSession`, counting the bytes read from range responses. */
  async #sendRequest(processId, path, init) {
    const response = await fetchWithSession(path, init);
    if (!init.headers.Range) {
      return response;
    }
    const reader = response.body.getReader();
    this.#bodyReader = reader;
    let offset = 0;
    let isFirstRead = true;
    const read = async () => {
      // expo/fetch first emits its native buffer, which can be empty.
      if (isFirstRead) {
        isFirstRead = false;
        return {done: false, value: new Uint8Array(0)};
      }
      this.pendingReadOffset = offset;
      const result = await reader.read().finally(() => {
        this.pendingReadOffset = null;
      });
      const byteCount = result.value?.length ?? 0;
      offset += byteCount;
      this.receivedBytes += byteCount;
      return result;
    };
    return {
      status: response.status,
      headers: response.headers,
      body: {getReader: () => this.#bindToProcess(processId, {read})},
    };
  }
}
