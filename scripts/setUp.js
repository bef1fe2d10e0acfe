// What `npm start` and `npm test` do first. It runs before any package is installed.
import { installPackages } from './support/install.js';
import { buildParts } from './support/parts.js';

await installPackages();
await buildParts();
