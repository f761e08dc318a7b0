<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f5f3ff;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* A text field shows focus on the box around it. */
      :where(:focus-visible:not(input[dir], textarea)) {
        outline: 2px solid #7c3aed;
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
