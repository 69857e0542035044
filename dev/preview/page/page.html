<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dallal preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <script defer src="page.js"></script>
  </head>
  <body>
    <div id="page"></div>
  </body>
</html>
