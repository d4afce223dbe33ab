import { launch } from './launch/launch.js';
import { openDevServer } from './launch/openDevServer.js';

await launch(openDevServer);
