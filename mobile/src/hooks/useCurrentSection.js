import { usePathname } from 'expo-router';
import { ROUTES } from '../config/routes.js';

const SECTION_OF_DEEPER_SCREEN = {
  agenda: 'meetings',
  item: 'meetings',
  task: 'workflows',
  onlinePage: 'online',
  waiting: 'home',
  meetingFilter: 'settings',
};

/** The drawer's entry that the screen in view belongs to. */
export function useCurrentSection() {
  const pathname = usePathname();
  const screen = Object.keys(ROUTES).find((name) => ROUTES[name]().pathname === pathname);
  return SECTION_OF_DEEPER_SCREEN[screen] ?? screen;
}
