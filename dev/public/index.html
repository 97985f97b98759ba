<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Etal preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither a focus ring around a text field nor a permanent scrollbar. */
      input,
      textarea {
        outline: none;
      }
      /* Each font file holds its own weight, which a phone reads and its @font-face rule omits. */
      html {
        font-synthesis-weight: none;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
