<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Greenpin</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/maplibre/maplibre-gl.css" />
        <link rel="stylesheet" href="/app.css" />
        <link rel="stylesheet" href="/workbench.css" />
        <!-- MapLibre is an ES module that starts its own worker, which Metro cannot bundle. -->
        <script type="module">
            import * as maplibregl from '/maplibre/maplibre-gl.mjs';
            window.maplibregl = maplibregl;
        </script>
        <script defer src="/dev/index.bundle?platform=web&dev=true"></script>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
