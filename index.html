<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Box Office Tracker</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link
      rel="preload"
      as="font"
      href="/node_modules/@fontsource-variable/inter/files/inter-latin-wght-normal.woff2"
      crossorigin
    />
    <style>
      @font-face {
        font-family: "Inter Variable";
        font-weight: 100 900;
        font-display: swap;
        src: url("/node_modules/@fontsource-variable/inter/files/inter-latin-wght-normal.woff2");
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout. With none, a list finds every row 0 high and draws them all. */
      #root [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* Tailwind's reset would make them too pale. */
      body input::placeholder,
      body input:placeholder-shown {
        color: rgb(var(--quiet));
      }
      body * {
        font-family: "Inter Variable", system-ui, sans-serif !important;
      }
    </style>
    <script type="module" src="/app/entry.web.ts"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
