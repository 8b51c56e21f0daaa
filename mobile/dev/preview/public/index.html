<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Focus Routine</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }

      /* A desktop browser reports env(safe-area-inset-*) as 0. These are a phone's insets. */
      body > [style*="safe-area-inset"] {
        padding: 47px 0 24px !important;
      }
      @media (max-height: 667px) {
        body > [style*="safe-area-inset"] {
          padding: 20px 0 0 !important;
        }
      }

      /*
       * A phone does not draw an unselected tab or a covered screen, and keeps its layout. In a
       * browser, React Navigation draws the first, and shrinks the second with its lists to nothing.
       */
      [style*="z-index: -1"] > [aria-hidden="true"],
      [style*="display: none"][aria-hidden="true"] {
        display: flex !important;
        content-visibility: hidden;
      }

      /* Set by fontScale.ts. */
      [data-scaled-text] {
        font-size: var(--font-size) !important;
        line-height: var(--line-height) !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
