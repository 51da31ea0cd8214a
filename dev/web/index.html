<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Monthcast</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./entry.ts"></script>
  </body>
</html>
