<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="description" content="Pick karaoke songs on your phone and sing them on the TV." />
    <title>Songround</title>
    <link rel="icon" type="image/svg+xml" href="../../assets/mark.svg" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript
      >Songround needs JavaScript. <span lang="vi">Songround cần JavaScript.</span></noscript
    >
    <!-- After the script, so that its request reuses the open connection. -->
    <link
      rel="preload"
      as="font"
      type="font/woff2"
      crossorigin
      href="./styles/fonts/BricolageGrotesque-Regular.woff2"
    />
    <link
      rel="preload"
      as="font"
      type="font/woff2"
      crossorigin
      href="./styles/fonts/BricolageGrotesque-ExtraBold.woff2"
    />
  </body>
</html>
