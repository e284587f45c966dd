import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { PdfViewProps } from '../../../src/services/views';

const RENDER_SCALE = 2;
const FONT_OPTIONS = { standardFontDataUrl: '/', useSystemFonts: false };

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const { GlobalWorkerOptions, getDocument } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument({ url: uri, ...FONT_OPTIONS }).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.width = '100%';
    canvas.dataset.testid = 'pdf-page';
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

export function CanvasPdfView({ uri, onError, style }: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    renderPages(uri).then(
      canvases => containerRef.current?.replaceChildren(...canvases),
      () => reportError(),
    );
  }, [uri]);

  return (
    <ScrollView style={style} tabIndex={0}>
      <div ref={containerRef} />
    </ScrollView>
  );
}
