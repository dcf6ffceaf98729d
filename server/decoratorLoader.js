import {fileURLToPath} from 'node:url';

const ROOT = new URL('..', import.meta.url).href;
const DECORATOR = /^\s*@[A-Z]/m;

const isOurs = url =>
  url.startsWith(ROOT) && !url.startsWith(`${ROOT}node_modules/`);

export const load = async (url, context, nextLoad) => {
  const loaded = await nextLoad(url, context);
  if (loaded.format !== 'module' || !isOurs(url)) return loaded;
  const source = String(loaded.source);
  if (!DECORATOR.test(source)) return loaded;

  const {transformSync} = await import('@swc/core');
  const {code} = transformSync(source, {
    filename: fileURLToPath(url),
    swcrc: false,
    sourceMaps: 'inline',
    jsc: {
      target: 'es2022',
      parser: {
        syntax: 'ecmascript',
        decorators: true,
        decoratorsBeforeExport: true,
      },
      transform: {legacyDecorator: true},
    },
  });
  return {...loaded, source: code};
};
