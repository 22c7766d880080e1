<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#000000" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <script async src="/app/warm-up.js"></script>
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #000;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Limo Dispatch needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
