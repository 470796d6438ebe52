<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Pitchfinch</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The rules below make the browser draw text and inputs as a phone does. */
      #root [dir]:not([style*='ionicons']),
      #root input,
      #root textarea {
        font-family: Inter, system-ui, sans-serif !important;
      }
      /* Inter runs wider than the phones' system fonts. */
      #root [dir] {
        word-spacing: -0.5px;
      }
      #root input,
      #root textarea {
        outline: none;
      }
      #root textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
