import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useFileRequest } from '../../api/files';
import { useServices } from '../../services/ServicesContext';
import { radii } from '../../styles/tokens';
import { Art } from './Art';
import type { ArtName } from './artCatalog';

export interface ThumbnailContent {
  fileKey?: string | null;
  /** Shown without a `fileKey`, and under the image until it has loaded. */
  art: ArtName;
}

interface Props extends ThumbnailContent {
  style?: StyleProp<ViewStyle>;
}

export function Thumbnail({ fileKey, art, style }: Props): ReactElement {
  const { RemoteImage } = useServices();
  const getFileRequest = useFileRequest();
  return (
    <Art name={art} style={[styles.thumbnail, style]}>
      {fileKey ? (
        <RemoteImage
          key={fileKey}
          {...getFileRequest(fileKey)}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Art>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: 60, borderRadius: radii.control },
});
