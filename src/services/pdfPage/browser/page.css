@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* Behind white paper, one gray suits both the light and the dark theme. */
body {
  margin: 0;
  background: #55637a;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

.pdfViewer.removePageBorders .page {
  margin: 8px auto;
}

/* Markup such as a revision stamp is drawn, but a link cannot be followed. */
#container .annotationLayer * {
  pointer-events: none;
}

#page-indicator {
  position: absolute;
  top: 16px;
  right: 12px;
  padding: 4px 12px;
  border-radius: 16px;
  background: rgb(17 27 43 / 80%);
  color: white;
  font: 600 13px/18px sans-serif;
  pointer-events: none;
}
