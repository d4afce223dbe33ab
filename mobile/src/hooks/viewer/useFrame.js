import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { writeFact } from '../../db/facts.js';
import { STRIP_WIDTH } from '../../services/viewer/thumbnails.js';
import { useLayout } from '../useLayout.js';
import { useServices } from '../useRuntime.js';

const PANEL_WIDTH = 360;
// With less width left for the pages, a panel covers them.
const LEAST_BESIDE_PANEL = 400;
// With less width left for the pages, thumbnails give way to a panel, and start hidden.
const LEAST_BESIDE_STRIP = 600;

/** Shares the room between the bars among the thumbnails, the pages' `viewport` and a `panel`. */
export function useFrame(opening, firstPanel) {
  const { db, reportProblem } = useServices();
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { textScale } = useLayout();
  const [measured, setMeasured] = useState(null);
  const [panel, setPanel] = useState(firstPanel);
  const [choice, setChoice] = useState(opening.showsThumbnails);

  const { y: top, width, height } = measured ?? { ...screen, y: 0 };
  const room = width - insets.left - insets.right;
  const isPanelBeside = room - PANEL_WIDTH * textScale >= LEAST_BESIDE_PANEL;
  const panelWidth = isPanelBeside ? PANEL_WIDTH * textScale : room;
  const besidePanel = panel && isPanelBeside ? room - panelWidth : room;
  const hasRoomForStrip = besidePanel - STRIP_WIDTH >= LEAST_BESIDE_STRIP;
  const isStripDisplaced = panel !== null && !(isPanelBeside && hasRoomForStrip);
  const showsThumbnails = (choice ?? hasRoomForStrip) && !isStripDisplaced;

  const stripWidth = showsThumbnails ? STRIP_WIDTH : 0;
  const left = insets.left + stripWidth;
  const viewport = useMemo(
    () => ({ left, top, width: besidePanel - stripWidth, height }),
    [left, top, besidePanel, stripWidth, height],
  );

  return {
    viewport,
    isMeasured: measured !== null,
    panel,
    setPanel,
    panelWidth,
    isPanelBeside,
    showsThumbnails,
    isStripDisplaced,

    measure({ nativeEvent: { layout } }) {
      // A hidden screen has no size, which must not move the reader's place.
      if (layout.width > 0 && layout.height > 0) setMeasured(layout);
    },

    toggleThumbnails() {
      setChoice(!showsThumbnails);
      db.write(writeFact, 'showsThumbnails', !showsThumbnails).catch(reportProblem);
    },
  };
}
