<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="preload" href="/fonts/Inter-Regular.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/Inter-SemiBold.woff2" as="font" crossorigin />
    <style>
      @font-face {
        font-family: Inter-Regular;
        font-display: swap;
        src: url(/fonts/Inter-Regular.woff2);
      }
      @font-face {
        font-family: Inter-SemiBold;
        font-display: swap;
        src: url(/fonts/Inter-SemiBold.woff2);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--colors-background);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--colors-tint);
        outline-offset: 1px;
      }
      @media (prefers-reduced-motion: no-preference) {
        .rises {
          animation: rise 160ms ease-out;
        }
      }
      @keyframes rise {
        from {
          transform: translateY(48px);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
