import { TABLET_ADAPTERS } from '@margenda/mobile/src/device/index.js';
import { startApp } from '@margenda/mobile/startApp.js';
import { DevSettings } from 'react-native';
import { createFakePush } from '../stand-ins/push.js';

const push = createFakePush();
startApp({ ...TABLET_ADAPTERS, allowsHttp: true, createPushService: () => push });

async function emitMessage() {
  // The fake asks for no permission, without which the tablet would show nothing.
  await TABLET_ADAPTERS.notifications.prepare('News');
  await TABLET_ADAPTERS.notifications.requestPermission();
  push.emit();
}

function togglePermission() {
  push.permission = push.permission === 'denied' ? 'granted' : 'denied';
}

DevSettings.addMenuItem('Push: send a message', emitMessage);
DevSettings.addMenuItem('Push: block or allow', togglePermission);
