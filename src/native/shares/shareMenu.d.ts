declare module 'react-native-share-menu' {
  /** The Android payload. `data` is text, one URI or several URIs, and null once it was read. */
  export interface SharedItem {
    mimeType: string;
    data: string | string[] | null;
  }

  const ShareMenu: {
    getInitialShare(callback: (item: SharedItem | null) => void): void;
    addNewShareListener(listener: () => void): { remove(): void };
  };
  export default ShareMenu;
}
