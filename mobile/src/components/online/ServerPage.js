import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDestinations } from '../../hooks/useDestinations.js';
import { usePageLoad } from '../../hooks/usePageLoad.js';
import { useAdapters } from '../../hooks/useRuntime.js';
import { isSamePage } from '../../services/online/destination.js';
import { COLORS } from '../../theme/index.js';
import { Loaded } from '../common/Loaded.js';

function Visit({ url, label, onVisit }) {
  const { WebPage } = useAdapters();
  const destinations = useDestinations();
  const { view, isLoaded, error } = usePageLoad();

  // The session goes only with a web view's first load, so it follows no link by itself.
  function mayNavigate(address) {
    if (isSamePage(address, url)) return true;
    destinations.open(address, onVisit);
    return false;
  }

  return (
    <View style={styles.page}>
      {view ? <WebPage url={url} label={label} mayNavigate={mayNavigate} {...view} /> : null}
      {isLoaded ? null : (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Loaded result={{ isLoading: !error, error, retry: () => onVisit(url) }} />
        </View>
      )}
    </View>
  );
}

/** A page of the council's server, shown with the member's session. */
export function ServerPage({ firstUrl, label }) {
  const [{ url, count }, setVisit] = useState({ url: firstUrl, count: 0 });
  const visit = (nextUrl) => setVisit({ url: nextUrl, count: count + 1 });
  return <Visit key={count} url={url} label={label} onVisit={visit} />;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  cover: { backgroundColor: COLORS.page },
});
