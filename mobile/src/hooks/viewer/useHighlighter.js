import { useSharedValue } from 'react-native-reanimated';
import { readPage } from '../../db/pages.js';
import { quoteOf, snapStroke } from '../../services/notes/highlights.js';
import { newNote } from '../../services/notes/noteDraft.js';
import { useServices } from '../useRuntime.js';

const SCAN = { text: '', lines: [] };

/** The `stroke` under the finger, the `lines` that it snaps to, and the highlight that it leaves. */
export function useHighlighter({ scene, showError }, color) {
  const { db, notes } = useServices();
  const stroke = useSharedValue(null);
  const lines = useSharedValue([]);

  const paperOf = ({ paperKey }) => scene.papers.find(({ key }) => key === paperKey);
  const contentUnder = async (drawn) =>
    (await db.read(readPage, paperOf(drawn).checksum, drawn.page)) ?? SCAN;

  async function loadLines(drawn) {
    lines.set([]);
    lines.set((await contentUnder(drawn)).lines);
  }

  async function highlight(drawn) {
    const content = await contentUnder(drawn);
    const rect = snapStroke(drawn, content.lines);
    const fields = { type: 'highlight', rect, quote: quoteOf(content, rect), color };
    await notes.create(newNote(paperOf(drawn), drawn.page, fields));
  }

  return {
    stroke,
    lines,
    onStrokeBegin: (drawn) => loadLines(drawn).catch(showError),
    onStrokeEnd: (drawn) => highlight(drawn).catch(showError),
  };
}
