import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import { COLORS } from '../theme/index.js';

const FIT_WIDTH = 0;

const showNothing = () => null;

/** Draws one page of a local file at a size in points. It takes no touches. */
export function PageView({ uri, page, width, height, onLoad, onError }) {
  return (
    <View pointerEvents="none" collapsable={false}>
      <Pdf
        // A mounted view is never changed: another page or size gets a view of its own.
        key={[uri, page, width, height].join()}
        source={{ uri }}
        page={page}
        singlePage
        spacing={0}
        fitPolicy={FIT_WIDTH}
        minScale={1}
        maxScale={1}
        trustAllCerts={false}
        renderActivityIndicator={showNothing}
        style={{ width, height, backgroundColor: COLORS.surface }}
        onLoadComplete={() => onLoad()}
        onError={onError}
      />
    </View>
  );
}
