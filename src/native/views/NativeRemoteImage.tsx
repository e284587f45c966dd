import type { ReactElement } from 'react';
import { Image } from 'react-native';
import type { RemoteImageProps } from '../../services/views';

export function NativeRemoteImage({ url, headers, ...imageProps }: RemoteImageProps): ReactElement {
  return (
    <Image
      // Android drops `headers` unless `source` is an array.
      source={[{ uri: url, headers }]}
      accessible={imageProps.accessibilityLabel !== undefined}
      accessibilityIgnoresInvertColors
      {...imageProps}
    />
  );
}
