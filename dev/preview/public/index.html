<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>Margenda</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
        text-size-adjust: var(--text-size);
      }
      /* Icons keep their size on a tablet. */
      [style*='ionicons'] {
        text-size-adjust: 100%;
      }
      /* A switch has a white thumb on a tablet, also when it is on. */
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
