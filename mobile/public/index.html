<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#000000" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #000000;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      :focus-visible {
        outline: 2px solid #f1f5f9;
        outline-offset: 1px;
      }
      :is(input, textarea):focus-within {
        outline: 2px solid #0ea5e9;
        outline-offset: -1px;
      }
      /* A screen left behind takes no focus, and keeps its layout so that its list keeps its place. */
      [aria-hidden='true']:has(main) {
        display: flex !important;
        visibility: hidden;
      }
      /* A switch's invisible input reaches past its track, to fit a thumb. */
      input[role='switch'] {
        min-height: 44px;
        margin-block: auto;
      }
    </style>
  </head>
  <body>
    <noscript>Set Tracker needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
