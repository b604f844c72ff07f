// Runs in the WebView, not in the app. scripts/pdfPage/buildPdfPage.js bundles it, and defines:
/* global WORKER_SOURCE, BASE64_BY_FILE_NAME */
import { toByteArray } from 'base64-js';
import {
  AnnotationEditorType,
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
  TouchManager,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// eslint-disable-next-line import/namespace -- ESLint cannot parse this module's regular expressions.
import { EventBus, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { receivePdfBytes, sendMessage } from './appBridge';

const MAX_ZOOM = 10;
const REDRAW_DELAY_MS = 300;
const MAX_CANVAS_PIXELS = 5_000_000;
const TEXT_LAYER_DISABLED = 0;

/** Gives pdf.js its image decoders and standard fonts from the page itself. */
class InlineBinaryDataFactory {
  async fetch({ filename }) {
    return toByteArray(BASE64_BY_FILE_NAME[filename]);
  }
}

function reportFailure() {
  sendMessage({ type: 'failed' });
}

function handleFirstRender({ error }) {
  // A later error, such as a ResizeObserver notice, must not close a readable document.
  window.onerror = null;
  sendMessage({ type: error ? 'failed' : 'loaded' });
}

function startWorker() {
  const blob = new Blob([WORKER_SOURCE], { type: 'text/javascript' });
  const worker = new Worker(URL.createObjectURL(blob));
  worker.addEventListener('error', reportFailure);
  return worker;
}

/** Fits the page width, which is also the smallest scale that a pinch can reach. */
function enablePinchZoom(viewer) {
  viewer.currentScaleValue = 'page-width';
  const minScale = viewer.currentScale;
  return new TouchManager({
    container: viewer.container,
    signal: new AbortController().signal,
    onPinching(origin, previousDistance, distance) {
      const requestedScale = (viewer.currentScale * distance) / previousDistance;
      const scale = Math.min(Math.max(requestedScale, minScale), minScale * MAX_ZOOM);
      const scaleFactor = scale / viewer.currentScale;
      viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY_MS });
    },
  });
}

function showPageNumber({ currentPageNumber, pagesCount }) {
  const indicator = document.getElementById('page-indicator');
  indicator.textContent = `${currentPageNumber} / ${pagesCount}`;
  indicator.hidden = false;
}

/** PDFViewer draws only the visible pages and the next one. */
function createViewer() {
  const eventBus = new EventBus();
  const viewer = new PDFViewer({
    container: document.getElementById('container'),
    eventBus,
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
    textLayerMode: TEXT_LAYER_DISABLED,
    maxCanvasPixels: MAX_CANVAS_PIXELS,
    removePageBorders: true,
  });
  eventBus.on('pagesinit', () => enablePinchZoom(viewer));
  eventBus.on('updateviewarea', () => showPageNumber(viewer));
  eventBus.on('pagerendered', handleFirstRender, { once: true });
  return viewer;
}

async function showDocument() {
  GlobalWorkerOptions.workerPort = startWorker();
  const pdfDocument = await getDocument({
    data: await receivePdfBytes(),
    BinaryDataFactory: InlineBinaryDataFactory,
    useSystemFonts: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  const viewer = createViewer();
  viewer.setDocument(pdfDocument);
  await viewer.firstPagePromise;
}

showDocument().catch(reportFailure);
