// Themes must be configured before any style sheet is created.
import './src/styles/themes';
import { registerRootComponent } from 'expo';
import { startSync } from './src/api/sync';
import { App } from './src/screens/App';

startSync();
registerRootComponent(App);
