<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #dfe6dc;
      }
      /* The app stays phone-width on a desktop. */
      #root {
        display: flex;
        height: 100%;
        max-width: 480px;
        margin: 0 auto;
        overflow: hidden;
        background: #eef2ec;
      }
      @media (prefers-color-scheme: dark) {
        html,
        body {
          background: #000;
        }
        #root {
          background: #0c0e0c;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
