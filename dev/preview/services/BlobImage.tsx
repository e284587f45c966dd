import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import type { RemoteImageProps } from '../../../src/services/views';
import { fetchBlob } from './fileStorage';

/** Stands in for the phone's image cache. */
const objectUrlsByUrl = new Map<string, string>();

/** Fetches the image itself, because react-native-web's `Image` sends no request headers. */
export function BlobImage({
  url,
  headers,
  onError,
  ...imageProps
}: RemoteImageProps): ReactElement {
  const [settledUrl, setSettledUrl] = useState<string>();

  const loadImage = useEffectEvent(async () => {
    try {
      objectUrlsByUrl.set(url, URL.createObjectURL(await fetchBlob(url, { headers })));
    } catch {
      onError?.();
    }
    setSettledUrl(url);
  });

  useEffect(() => {
    if (!objectUrlsByUrl.has(url)) loadImage();
  }, [url]);

  const uri = objectUrlsByUrl.get(url);
  const isLoading = !uri && settledUrl !== url;
  return (
    <Image source={{ uri }} testID={isLoading ? 'loading-image' : 'remote-image'} {...imageProps} />
  );
}
