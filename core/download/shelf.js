import {Failure, stopIfAborted} from './errors.js';
import {isReadable} from './state.js';

/** Keeps the open pack, and the files on the device, in step with the state. */
export const createShelf = ({
  files,
  openDictionary,
  onSwitch,
  getState,
  dispatch,
  commit,
  commitOrApply,
}) => {
  let current = null;

  const open = async pack => {
    const connection = await files.open(pack);
    try {
      const dictionary = await openDictionary(connection);
      if (!isReadable(await dictionary.info())) {
        throw new Failure('format');
      }
      return {connection, dictionary};
    } catch (error) {
      await connection.close();
      throw error instanceof Failure ? error : new Failure('unreadable');
    }
  };

  const switchTo = async opened => {
    const previous = current;
    current = opened;
    onSwitch(opened?.dictionary ?? null);
    await previous?.connection.close();
  };

  /** Deletes every file that the state does not name. What it can't, the next launch will. */
  const sweep = () => {
    const {installed, target} = getState();
    return files.keepOnly({installed, target}).catch(() => {});
  };

  const openInstalled = async () => {
    const {installed} = getState();
    try {
      await switchTo(await open(installed));
    } catch {
      dispatch({
        type: 'lost',
        notice: isReadable(installed) ? 'lost' : 'outdated',
      });
    }
  };

  /** Saving the record is the one step that switches packs, so a kill leaves the old or the new. */
  const install = async (pack, signal) => {
    await files.install(pack);
    const opened = await open(pack);
    try {
      stopIfAborted(signal);
      await commit({type: 'installed'});
    } catch (error) {
      await opened.connection.close();
      throw error;
    }
    await switchTo(opened);
    await sweep();
  };

  const remove = async () => {
    await commitOrApply({type: 'removed'});
    await switchTo(null);
    await sweep();
  };

  return {openInstalled, install, remove, sweep};
};
