import { router } from 'expo-router';
import { useState } from 'react';
import { ROUTES } from '../../config/routes.js';
import { findPaper } from '../../services/viewer/papers.js';
import { findPlace } from '../../services/viewer/targets.js';
import { useBackButton } from '../useBackButton.js';
import { useServices } from '../useRuntime.js';

/** Opening and closing panels, following what they list, and leaving the viewer. */
export function useWayfinding({ target, frame, reader, noteTaking }) {
  const { db } = useServices();
  const { leave } = noteTaking.editing;
  // The `{ documentId, page, query }` whose lines are marked.
  const [match, setMatch] = useState(target);

  const showPanel = (panel) =>
    leave(() => {
      noteTaking.select(null);
      frame.setPanel(panel);
    });

  useBackButton(reader.isReading && Boolean(frame.panel ?? noteTaking.tool), () =>
    frame.panel ? showPanel(null) : noteTaking.setTool(null),
  );

  return {
    match,
    exit: () => leave(() => router.back()),
    closePanel: () => showPanel(null),
    togglePanel: (panel) => showPanel(frame.panel === panel ? null : panel),

    toggleTool(tool) {
      noteTaking.setTool(noteTaking.tool === tool ? null : tool);
      if (!frame.isPanelBeside) showPanel(null);
    },

    toggleThumbnails() {
      if (frame.isStripDisplaced) showPanel(null);
      frame.toggleThumbnails();
    },

    /** Goes to `{ documentId, itemId, page, query, noteId }`, of which any may be left out. */
    follow(link) {
      // Of a paper that stands under two items, the one being read is meant.
      const paper = findPaper(reader.scene.papers, {
        ...link,
        itemId: link.itemId ?? reader.paper.itemId,
      });
      if (!paper) {
        if (link.itemId) router.dismissTo(ROUTES.item({ itemId: link.itemId }));
        return;
      }
      setMatch(link);
      db.read(findPlace, paper, link).then(reader.controls.goTo, reader.showError);
      if (!frame.isPanelBeside) showPanel(null);
    },
  };
}
