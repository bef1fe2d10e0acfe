import { expect, test } from '../support/journey';
import { scenes } from './scenes';

for (const [name, play] of Object.entries(scenes)) {
  test(`the ${name} renders only what changed`, async ({ people, open }) => {
    const needless = await play({ people, phoneOf: (as) => open('/', { as }), rowCount: 90 });
    for (const [act, rendered] of Object.entries(needless)) expect.soft(rendered, act).toEqual([]);
  });
}
