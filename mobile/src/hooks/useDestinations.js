import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { ROUTES } from '../config/routes.js';
import { destinationOf } from '../services/online/destination.js';
import { useAdapters, useServices } from './useRuntime.js';

export function useDestinations() {
  const { system } = useAdapters();
  const { reportProblem } = useServices();
  const serverUrl = useSelector((state) => state.account.serverUrl);

  return {
    find: (address) => destinationOf(serverUrl, address),

    /** Opens an address where it belongs. A page of the council's server is left to `showPage`. */
    open(address, showPage) {
      const { kind, url, documentId } = destinationOf(serverUrl, address);
      if (kind === 'page') showPage(url);
      if (kind === 'document') router.navigate(ROUTES.viewer({ documentId }));
      if (kind === 'outside') system.openUrl(url).catch(reportProblem);
    },
  };
}
