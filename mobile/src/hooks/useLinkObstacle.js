import { isAtLeast } from '@margenda/shared/versions.js';
import { useSelector } from 'react-redux';
import { selectObstacle } from '../store/selectors.js';

/** Says why a link cannot be opened now: serverTooOld, offline, heldForWifi, unreachable or null. */
export function useLinkObstacle() {
  const obstacle = useSelector(selectObstacle);
  const serverVersion = useSelector((state) => state.account.serverVersion);
  return (link) => (isAtLeast(serverVersion, link.minServerVersion) ? obstacle : 'serverTooOld');
}
