export default {
  obstacles: {
    offline: 'Requires connection',
    heldForWifi: 'Requires Wi-Fi',
    unreachable: 'Requires connection',
    serverTooOld: 'Needs a newer server',
  },
  advice: {
    offline: 'These pages come straight from the council’s server. Go online to open them.',
    unreachable: 'These pages come straight from the council’s server, which is not answering.',
  },
  versions:
    'This needs version {{needed}} of the council’s server, which has {{current}}. The administration can update it.',
  opensInBrowser: 'Opens in your browser',
  empty: 'No online functions',
  emptyHint: 'They appear here when the administration offers them.',
  withdrawn: 'This function is no longer offered',
};
