import { open } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { useEffect } from 'react';
import { View } from 'react-native';

const PDF_SIGNATURE = '%PDF-';

/** The props of the page views that are mounted, and a copy of that list after each load. */
export const pageViews = { live: new Set(), history: [] };

async function assertIsPdf(uri) {
  const file = await open(fileURLToPath(uri));
  const { buffer } = await file
    .read(Buffer.alloc(PDF_SIGNATURE.length))
    .finally(() => file.close());
  if (buffer.toString() !== PDF_SIGNATURE) throw new Error('The file is not a PDF.');
}

/** Draws nothing. Like the real one, it loads its file again whenever a prop changes. */
export function PageView(props) {
  useEffect(() => {
    pageViews.live.add(props);
    pageViews.history.push([...pageViews.live]);
    assertIsPdf(props.uri).then(props.onLoad, props.onError);
    return () => pageViews.live.delete(props);
  }, [props]);
  return <View testID="page-view" {...props} />;
}

export const WebPage = (props) => <View testID="web-page" {...props} />;
