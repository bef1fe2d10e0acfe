import { installChromium } from './support/browser.js';
import { announce, attempt, fail } from './support/commands.js';

const suites = {
  'the contract': 'npm test --workspace contract',
  'the server': 'npm test --workspace server',
  'the app, as on iOS and Android': 'npm test --workspace mobile',
  'journeys in a browser': 'npm run e2e',
};

installChromium();

const failed = [];
for (const [name, command] of Object.entries(suites)) {
  announce(`Testing ${name}`);
  if (!attempt(command)) failed.push(name);
}
if (failed.length > 0) fail(`Tests failed in: ${failed.join('; ')}.`);
announce('All tests passed');
