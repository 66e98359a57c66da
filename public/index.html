<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/maskable.png" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
        /* The toast waits below the edge, where focusing a field could scroll the whole app to it. */
        overflow: clip;
      }
    </style>
  </head>
  <body>
    <script>
      // Paints the chosen theme's page colour while the app downloads.
      let theme;
      try {
        theme = JSON.parse(localStorage.getItem('settings')).theme;
      } catch {}
      const dark =
        theme === 'dark' || (theme !== 'light' && matchMedia('(prefers-color-scheme: dark)').matches);
      document.body.style.backgroundColor = dark ? '#000000' : '#F2F2F7';
      // Spares the router a redirect, which would draw the navigators twice.
      if (location.pathname === '/') history.replaceState(null, '', '/strategies');
      // Has the browser load its number formats during that wait, and not after it.
      (0).toLocaleString(navigator.language);
    </script>
    <noscript>This calculator needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
