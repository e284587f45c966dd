import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../services/views';

export function NativePdfView({ uri, onError, style }: PdfViewProps): ReactElement {
  // `trustAllCerts` defaults to true.
  return <Pdf source={{ uri }} trustAllCerts={false} onError={() => onError()} style={style} />;
}
