<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dallal</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="phone.css" />
    <script defer src="phone.js"></script>
  </head>
  <body>
    <div id="app"></div>
    <div id="alerts"></div>
    <div id="status-bar"></div>
    <div id="home-bar"></div>
  </body>
</html>
