import { buildParts } from './support/parts.js';

await buildParts(process.argv.slice(2));
