import {existsSync} from 'node:fs';
import {pathToFileURL} from 'node:url';
import {SettingsError} from './settings.js';

/** Imports the module that the environment variable `variable` names. Returns null if it is unset. */
export const loadOperatorModule = async ({variable, path, exportName}) => {
  if (!path) return null;
  if (!existsSync(path)) {
    throw new SettingsError(`${variable}=${path} does not exist.`);
  }
  const module = await import(pathToFileURL(path));
  if (typeof module[exportName] !== 'function') {
    throw new SettingsError(
      `${variable}=${path} must export the function ${exportName}.`,
    );
  }
  return module;
};
