import { fileURLToPath } from 'node:url';

// The package has these folders beside its bundle; a checkout has them beside `src`.
const root = new URL(import.meta.url.endsWith('.ts') ? '../' : './', import.meta.url);
const folder = (name: string): string => fileURLToPath(new URL(name, root));

export const paths = {
  migrations: folder('migrations'),
  assets: folder('assets'),
  web: folder('web'),
  admin: folder('admin'),
};
