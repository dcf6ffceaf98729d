// Loaded with `node --import`, so that Nest's decorators need no build step.
import {register} from 'node:module';

process.setSourceMapsEnabled(true);
register('./decoratorLoader.js', import.meta.url);
