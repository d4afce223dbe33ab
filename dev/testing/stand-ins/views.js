import { useEffect } from 'react';
import { View } from 'react-native';

/** Draws nothing, but can be found by its test id and asked for its props. */
export function PageView({ onLoad, ...props }) {
  useEffect(() => {
    onLoad();
  }, [onLoad]);
  return <View testID="page-view" {...props} />;
}

export const WebPage = (props) => <View testID="web-page" {...props} />;
