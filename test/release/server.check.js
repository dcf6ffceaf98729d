import assert from 'node:assert/strict';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  symlinkSync,
} from 'node:fs';
import {isBuiltin} from 'node:module';
import {dirname, join, resolve} from 'node:path';
import {test} from 'node:test';
import {createDeployment, createSessionClient} from '../support/deployment.js';

const SOURCE_DIRECTORIES = ['server', 'core'];
const TOP_LEVEL_PACKAGE = /^node_modules\/(@[^/]+\/)?[^/]+$/;
const IMPORTED_PACKAGE =
  /\b(?:from |import\(?\s*)'((?:@[\w.-]+\/)?\w[\w:.-]*)[^']*'[;)]/g;

const readJson = file => JSON.parse(readFileSync(file, 'utf8'));

const listSourceFiles = () =>
  SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, {recursive: true})
      .filter(file => file.endsWith('.js') && !file.endsWith('.test.js'))
      .map(file => join(directory, file)),
  );

/** Copies the server sources, and symlinks the packages that `npm ci --omit=dev` installs. */
const createProductionInstall = outputDirectory => {
  for (const source of ['package.json', ...SOURCE_DIRECTORIES]) {
    cpSync(source, join(outputDirectory, source), {recursive: true});
  }
  const {packages} = readJson('package-lock.json');
  for (const [packagePath, {dev}] of Object.entries(packages)) {
    if (
      !dev &&
      TOP_LEVEL_PACKAGE.test(packagePath) &&
      existsSync(packagePath)
    ) {
      const linkPath = join(outputDirectory, packagePath);
      mkdirSync(dirname(linkPath), {recursive: true});
      symlinkSync(resolve(packagePath), linkPath);
    }
  }
};

test('e-mail sign-in works in an install without dev/ or devDependencies', async context => {
  const deployment = await createDeployment();
  context.after(deployment.close);
  const installDirectory = join(deployment.directory, 'install');
  createProductionInstall(installDirectory);

  // Without the flag, packages would resolve their imports in the full node_modules.
  const server = await deployment.startServer(
    {NODE_ENV: 'production', NODE_OPTIONS: '--preserve-symlinks'},
    installDirectory,
  );
  const session = await deployment.signInByEmail(server, 'user@example.com');
  const {body} = await createSessionClient(server, session).get('/me');
  assert.equal(body.email, 'user@example.com');
});

// This also covers the model runtimes, which are imported on first use.
test('the server sources import only production dependencies', () => {
  const {dependencies} = readJson('package.json');
  const importedPackages = listSourceFiles()
    .flatMap(file => [...readFileSync(file, 'utf8').matchAll(IMPORTED_PACKAGE)])
    .map(([, packageName]) => packageName)
    .filter(packageName => !isBuiltin(packageName));

  assert.ok(importedPackages.includes('@swc/core'), 'No dynamic import found');
  assert.deepEqual(
    importedPackages.filter(packageName => !(packageName in dependencies)),
    [],
  );
});
