<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; worker-src blob:; style-src 'unsafe-inline'; img-src data: blob:; font-src data:"
    />
    <!-- styles -->
  </head>
  <body>
    <div id="container"><div class="pdfViewer"></div></div>
    <div id="page-indicator" hidden></div>
    <script>
      // Apart from the bundle, so that it also reports a WebView too old to parse the bundle.
      window.onerror = function () {
        window.ReactNativeWebView.postMessage('{"type":"failed"}');
      };
    </script>
    <!-- script -->
  </body>
</html>
