import { router } from 'expo-router';
import { SearchPanel } from '../../../src/components/search/SearchPanel.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { ROUTES } from '../../../src/config/routes.js';

function routeTo({ meetingId, itemId, documentId, page, query, noteId }) {
  if (itemId) return ROUTES.item({ itemId });
  // A note outlives its paper.
  if (!documentId) return ROUTES.notes();
  return ROUTES.viewer({ meetingId, documentId, page, query, noteId });
}

export default function SearchRoute() {
  return (
    <Screen section="search">
      <SearchPanel onOpen={(result) => router.navigate(routeTo(result))} />
    </Screen>
  );
}
