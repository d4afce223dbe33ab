import { memo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../hooks/useRuntime.js';

// A page view reloads its file on every change of props, so it is rendered exactly once.
const Drawing = memo(function Drawing({ liveViews, view, width, height }) {
  const { PageView } = useAdapters();
  const fitted = {
    left: (width - view.width) / 2,
    top: (height - view.height) / 2,
    width: view.width,
    height: view.height,
    transform: [{ scaleX: width / view.width }, { scaleY: height / view.height }],
  };
  return (
    <View style={[styles.drawing, fitted]} aria-hidden>
      <PageView
        uri={view.uri}
        page={view.page}
        width={view.width}
        height={view.height}
        onLoad={() => liveViews.onLoad(view)}
        onError={() => liveViews.onError(view)}
      />
    </View>
  );
});

/** Fills its parent, of this size, with the live view of a slot, if the budget grants it one. */
export function LiveSlot({ liveViews, slot, width, height }) {
  const older = useSyncExternalStore(liveViews.subscribe, () => liveViews.viewsIn(slot)[0]);
  const newer = useSyncExternalStore(liveViews.subscribe, () => liveViews.viewsIn(slot)[1]);

  // A sharper view is drawn beneath the old one, which goes once that is done.
  return [newer, older]
    .filter(Boolean)
    .map((view) => (
      <Drawing key={view.id} liveViews={liveViews} view={view} width={width} height={height} />
    ));
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
