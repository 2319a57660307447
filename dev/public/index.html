<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #04102a;
        /* Korean wraps between words, as the app makes it do on a phone. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* A phone's scroll indicators take no width. */
      * {
        scrollbar-width: none;
      }

      /*
       * A page cannot set env(safe-area-inset-*), so these rules pad the element from which
       * react-native-safe-area-context reads them: a status bar, or a notch and a home bar.
       */
      body > div[style*='safe-area-inset'] {
        padding: 20px 0 0 !important;
      }
      @media (min-height: 800px) {
        body > div[style*='safe-area-inset'] {
          padding: 47px 0 34px !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
