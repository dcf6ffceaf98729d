const FAKED_MODULES = ['expo-file-system', 'expo-sqlite'];

/** A Node module hook that resolves each of FAKED_MODULES to its fake in this directory. */
export const resolve = (specifier, context, nextResolve) => {
  if (FAKED_MODULES.includes(specifier)) {
    return nextResolve(new URL(`${specifier}.js`, import.meta.url).href);
  }
  return nextResolve(specifier);
};
