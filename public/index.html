<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The page colour is here too, so that the moment before the script runs is not white. */
      html,
      body,
      #root {
        height: 100%;
        background: #17110d;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #f6ebdd;
        outline-offset: -2px;
      }
      input:focus-visible,
      textarea:focus-visible,
      select:focus-visible {
        outline-color: #f2a541;
      }
      ::selection {
        background: #f2a541;
        color: #24160a;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
