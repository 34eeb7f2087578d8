<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hereabouts</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./device/device.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="banners"></div>
    <div class="status-bar" aria-hidden="true">
      <svg width="52" height="13" viewBox="0 0 52 13" fill="currentColor">
        <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3.5h3V12h-3zM15 1h3v11h-3z" />
        <rect x="26" y="1" width="23" height="11" rx="3.5" />
        <rect x="50" y="4.5" width="1.5" height="4" rx="0.75" />
      </svg>
    </div>
    <div class="home-bar"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
