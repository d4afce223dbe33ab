import { Screen } from '../../../src/components/shell/Screen.js';

export default function HomeRoute() {
  return <Screen section="home" />;
}
