import { marksOn, noteUnder } from '../../services/notes/marks.js';

/** What a tap on a page means: placing an annotation, opening a note, or turning the page. */
export function useTaps({ scene, controls }, noteTaking) {
  function noteActionAt(spot) {
    const paper = scene.papers.find(({ key }) => key === spot.paperKey);
    if (!paper?.pageSizes?.[spot.page - 1]) return null;

    if (noteTaking.tool === 'annotation' && spot.isOnPage) {
      const rect = { ...spot.point, w: 0, h: 0 };
      return () => noteTaking.start(paper, spot.page, { type: 'annotation', rect });
    }
    const note = noteUnder(marksOn(noteTaking.byDocument, paper, spot.page), spot);
    return note ? () => noteTaking.open(note) : null;
  }

  const edgeActionAt = ({ edge }) => (edge === 0 ? null : () => controls.stepPage(edge));
  const actionAt = (spot) => noteActionAt(spot) ?? edgeActionAt(spot);

  return {
    onTap: (spot) => actionAt(spot)?.(),

    // Both taps have also been heard singly, so a double tap zooms only where they meant nothing.
    onDoubleTap(spot) {
      if (!actionAt(spot)) controls.toggleZoom(spot.screenPoint);
    },
  };
}
