import { useEffect, useEffectEvent, useRef } from 'react';
import { withDocument } from './pdfDocuments.js';

async function draw(pdfPage, canvas, signal) {
  if (signal.aborted) return;
  const natural = pdfPage.getViewport({ scale: 1 });
  const scale = Math.min(canvas.width / natural.width, canvas.height / natural.height);
  const rendering = pdfPage.render({ canvas, viewport: pdfPage.getViewport({ scale }) });
  signal.addEventListener('abort', () => rendering.cancel());
  await rendering.promise;
  canvas.dataset.drawn = 'true';
}

/** One page, drawn by pdf.js. Tests find it by its test id, `data-page` and `data-drawn`. */
export function PageView({ uri, page, width, height, onLoad, onError }) {
  const canvas = useRef(null);
  const reportLoad = useEffectEvent(() => onLoad());
  const reportError = useEffectEvent((error) => onError(error));

  useEffect(() => {
    const unmounting = new AbortController();
    const { signal } = unmounting;
    withDocument(uri, async (pdf) => draw(await pdf.getPage(page), canvas.current, signal)).then(
      () => signal.aborted || reportLoad(),
      (error) => signal.aborted || reportError(error),
    );
    return () => unmounting.abort();
  }, [uri, page, width, height]);

  return (
    <canvas
      key={[uri, page, width, height].join()}
      ref={canvas}
      data-testid="page-view"
      data-uri={uri}
      data-page={page}
      width={Math.round(width * devicePixelRatio)}
      height={Math.round(height * devicePixelRatio)}
      style={{ width, height, background: 'white', pointerEvents: 'none' }}
    />
  );
}
