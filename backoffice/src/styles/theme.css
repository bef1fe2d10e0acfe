@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(/fonts/Inter-Regular.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url(/fonts/Inter-SemiBold.woff2);
}

/* The values of LOOK.md. */
:root {
  --text: #11181c;
  --background: #ffffff;
  --surface: #f4f4f5;
  --muted: #687076;
  --border: #d4d4d8;
  --tint: #0a7ea4;
  --accent: #ff7f50;
  --on-accent: #11181c;
  --danger: #b42318;
  --scrim: rgb(0 0 0 / 55%);
  --radius: 4px;
  --pill: 999px;
  --target: 44px;
  --form-width: 640px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --text: #ecedee;
    --background: #151718;
    --surface: #232628;
    --muted: #9ba1a6;
    --border: #52525c;
    --tint: #5cc3e6;
    --danger: #ff9a8f;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  color: var(--text);
  background: var(--background);
  overflow-wrap: anywhere;
}

h1,
h2,
p,
dl,
dd,
ol {
  margin: 0;
}

h1 {
  font-size: 1.5rem;
  font-weight: 600;
}

h2 {
  font-size: 1.25rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

a {
  color: var(--tint);
  text-underline-offset: 2px;
}

small {
  display: block;
  font-size: 0.875rem;
}

small,
.muted {
  color: var(--muted);
}

.problem {
  font-size: 0.875rem;
  color: var(--danger);
}

.typed {
  white-space: pre-wrap;
}

.excerpt {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
}

:focus-visible {
  outline: 2px solid var(--tint);
  outline-offset: 1px;
}
