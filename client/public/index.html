<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.png" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <link rel="manifest" href="/manifest.json" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: Canvas;
      }
      #root {
        display: flex;
        flex: 1;
      }
      #root:empty {
        background: url("/icon.png") center / 96px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Maritime Toolkit needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
