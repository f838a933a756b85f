<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Dog Virtual Fence demo</title>
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./demo.css" />
  </head>
  <body>
    <main id="phone" aria-label="The app"></main>
    <aside id="panel" aria-label="Simulation"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
