<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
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
      /* Stands behind the app, which covers it once it is ready. */
      #starting {
        position: fixed;
        inset: 0;
        z-index: -1;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 16px;
        color: #2e1065;
        font:
          800 20px system-ui,
          sans-serif;
      }
      body:has([role='main']) #starting {
        display: none;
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
    <div id="starting" aria-hidden="true">
      <svg viewBox="0 0 48 48" width="72" height="72">
        <rect width="48" height="48" rx="12" fill="#5B21B6" />
        <path d="M16 12h16l7 9-15 17L9 21z" fill="#FFFFFF" />
        <path d="M9 21h9l6 17zM32 12l7 9h-9zM16 12h8l-6 9z" fill="#C4B5FD" />
        <path d="M30 21h9L24 38zM24 12l6 9H18z" fill="#DDD6FE" /></svg
      >Live Agency
    </div>
    <div id="root"></div>
  </body>
</html>
