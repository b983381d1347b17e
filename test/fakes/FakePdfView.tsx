import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/** Displays every file at once. A test fires "error" or "linkPress" on the file's name. */
export function FakePdfView({ file, onLoad }) {
  const reportLoad = useEffectEvent(() => onLoad?.());
  useEffect(() => {
    reportLoad();
  }, [file.uri]);
  return <View accessible aria-label={file.name} />;
}
