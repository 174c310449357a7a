<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Dochak</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* A webcam preview is mirrored by default, which reverses the text on a card. */
      video {
        transform: none !important;
      }
      :lang(ko) {
        word-break: keep-all;
      }
    </style>
  </head>
  <body>
    <noscript>Dochak needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
