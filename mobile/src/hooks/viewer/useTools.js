import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { neighbourOf } from '../../services/viewer/rows.js';
import { NOTE_ICONS } from '../../theme/viewer.js';
import { useLayout } from '../useLayout.js';

const WIDTH_FOR_ALL_TOOLS = 680;
const WIDTH_FOR_CAPTIONS = 800;
const WIDTH_FOR_WARNINGS = 1000;

/** How much room the bars have, and each of their buttons as props for an IconButton. */
export function useTools({ scope, frame, reader, noteTaking, wayfinding, rotation }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { textScale } = useLayout();
  const { scene, controls, paper, page } = reader;

  const tool = (icon, text, onPress, state) => ({ icon, label: t(text), onPress, ...state });
  const pageTool = (icon, text, onPress, state) =>
    tool(icon, text, onPress, { disabled: !paper.pageSizes, ...state });
  const step = (icon, text, direction) =>
    tool(icon, text, () => controls.stepPage(direction), {
      disabled: neighbourOf(scene.layout, scene.current, direction) === scene.current,
    });
  const panel = (icon, name) =>
    tool(icon, `viewer.panels.${name}`, () => wayfinding.togglePanel(name), {
      isSelected: frame.panel === name,
    });
  const pen = (type) =>
    pageTool(NOTE_ICONS[type], `notes.types.${type}`, () => wayfinding.toggleTool(type), {
      isSelected: noteTaking.tool === type,
    });
  const addMarginNote = () => noteTaking.start(paper, page, { type: 'margin' });

  return {
    isCompact: width < WIDTH_FOR_ALL_TOOLS,
    hasCaptions: width / textScale >= WIDTH_FOR_CAPTIONS,
    hasRoomForWarnings: width / textScale >= WIDTH_FOR_WARNINGS,

    previous: step('chevron-back', 'viewer.previousPage', -1),
    next: step('chevron-forward', 'viewer.nextPage', 1),
    contents: panel('list', 'contents'),
    notes: panel('create-outline', 'notes'),
    search: scope.meetingId ? panel('search', 'search') : null,
    thumbnails: tool('grid-outline', 'viewer.thumbnails', wayfinding.toggleThumbnails, {
      isSelected: frame.showsThumbnails,
    }),
    zooming: [
      pageTool('remove-circle-outline', 'viewer.zoomOut', controls.zoomOut),
      pageTool('add-circle-outline', 'viewer.zoomIn', controls.zoomIn),
    ],
    fitting: [
      pageTool('swap-horizontal', 'viewer.fitWidth', controls.fitWidth),
      pageTool('scan', 'viewer.fitPage', controls.fitPage),
      pageTool('reload', 'viewer.rotate', rotation.rotatePage),
    ],
    marking: [
      pen('highlight'),
      pen('annotation'),
      pageTool(NOTE_ICONS.margin, 'notes.types.margin', addMarginNote),
    ],
  };
}
