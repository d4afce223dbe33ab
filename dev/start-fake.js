import { openFakeServer } from './fake-server/openFakeServer.js';
import { launch } from './launch/launch.js';

const advice = 'This is the in-memory server. It forgets notes and answers when it stops.';

await launch(async () => ({ ...(await openFakeServer()), advice }));
