import { Viewer } from '../src/components/viewer/Viewer.js';
import { useRouteParams } from '../src/hooks/useRouteParams.js';

export default function ViewerRoute() {
  const params = useRouteParams();
  const { meetingId, newsId, documentId, itemId, page, query, noteId } = params;
  return (
    <Viewer
      key={JSON.stringify(params)}
      scope={{ meetingId, newsId, documentId }}
      target={{ documentId, itemId, page: Number(page), query, noteId }}
    />
  );
}
