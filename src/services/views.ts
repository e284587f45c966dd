import type { ReactElement } from 'react';
import type { ImageStyle, StyleProp, ViewStyle } from 'react-native';

export interface PagerProps {
  pageIndex: number;
  onPageChange(pageIndex: number): void;
  /** One keyed element per page. */
  children: ReactElement[];
  style?: StyleProp<ViewStyle>;
}

export interface PdfViewProps {
  /** From `FileStorage.getUri`. */
  uri: string;
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

/** An image whose request needs `headers`. */
export interface RemoteImageProps {
  url: string;
  headers: Record<string, string>;
  resizeMode: 'cover' | 'contain';
  /** Omitted for a decorative image. */
  accessibilityLabel?: string;
  onError?(): void;
  style?: StyleProp<ImageStyle>;
}
