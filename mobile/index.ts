// Themes must be configured before any style sheet is created.
import './src/styles/themes';
import { registerRootComponent } from 'expo';
import { App } from './src/screens/App';

registerRootComponent(App);
