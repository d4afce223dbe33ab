import { TABLET_ADAPTERS } from './src/device/index.js';
import { startApp } from './startApp.js';

startApp(TABLET_ADAPTERS);
