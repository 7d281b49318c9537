<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Milepost</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: #2b2b31;
      }
      /* The transform makes the body the containing block of modals, so they stay in the column. */
      body {
        max-width: 430px;
        height: 100%;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A covered screen keeps its layout, as on a phone. With `display: none`, a list would measure
         each row as 0 high and mount all of them. */
      #root [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
