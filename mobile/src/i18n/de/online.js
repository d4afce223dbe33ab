export default {
  obstacles: {
    offline: 'Verbindung erforderlich',
    heldForWifi: 'WLAN erforderlich',
    unreachable: 'Verbindung erforderlich',
    serverTooOld: 'Neuerer Server erforderlich',
  },
  advice: {
    offline:
      'Diese Seiten kommen direkt vom Server der Verwaltung. Gehen Sie online, um sie zu öffnen.',
    unreachable:
      'Diese Seiten kommen direkt vom Server der Verwaltung, der gerade nicht antwortet.',
  },
  versions:
    'Dafür braucht der Server Version {{needed}}, er hat aber {{current}}. Die Verwaltung kann ihn aktualisieren.',
  opensInBrowser: 'Öffnet sich im Browser',
  empty: 'Keine Online-Funktionen',
  emptyHint: 'Sie erscheinen hier, sobald die Verwaltung welche anbietet.',
  withdrawn: 'Diese Funktion wird nicht mehr angeboten',
};
