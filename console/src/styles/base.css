@font-face {
  font-family: Montserrat;
  font-weight: 500;
  font-display: swap;
  src: url('@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf');
}

@font-face {
  font-family: Montserrat;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/montserrat/600SemiBold/Montserrat_600SemiBold.ttf');
}

@font-face {
  font-family: Montserrat;
  font-weight: 800;
  font-display: swap;
  src: url('@expo-google-fonts/montserrat/800ExtraBold/Montserrat_800ExtraBold.ttf');
}

/* These tokens mirror app/src/constants/theme.js. */
:root {
  color-scheme: light dark;
  --page: light-dark(#f4f4f6, #101012);
  --surface: light-dark(#ffffff, #1d1d21);
  --surface-muted: light-dark(#f4f4f6, #2b2b31);
  --line: light-dark(#dedee3, #3c3c44);
  --text: light-dark(#1b1b1f, #f4f4f6);
  --text-secondary: light-dark(#62626b, #b0b0ba);
  --accent: light-dark(#c2410c, #fb923c);
  --accent-tint: light-dark(#fff1e7, #38220f);
  --accent-fill: #c2410c;
  --danger-fill: #b91c1c;
  --dark-fill: #1b1b1f;
  --on-fill: #ffffff;
  --on-fill-secondary: #c9c9d1;
  --on-fill-overlay: rgb(255 255 255 / 14%);
  --scrim: rgb(0 0 0 / 60%);
  --amber: light-dark(#92400e, #fcd34d);
  --amber-tint: light-dark(#fff7e0, #362b0e);
  --indigo: light-dark(#4338ca, #b4bcff);
  --indigo-tint: light-dark(#eef1ff, #25264a);
  --green: light-dark(#046c4e, #6ee7b7);
  --green-tint: light-dark(#e8f9f1, #12332a);
  --gray: light-dark(#52525b, #c9c9d1);
  --gray-tint: light-dark(#ececef, #303036);
  --red: light-dark(#b91c1c, #fca5a5);
  --red-tint: light-dark(#fef2f2, #3d1a1a);
  --brand-gradient: linear-gradient(135deg, #9a3412, #c2410c, #ea580c);
  --shadow-raised: 0 1px 4px rgb(0 0 0 / 10%);
  --radius-tile: 16px;
  --radius-card: 24px;
  --radius-pill: 999px;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  font:
    500 0.875rem/1.5 Montserrat,
    system-ui,
    sans-serif;
  color: var(--text);
  background: var(--page);
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
strong {
  font-weight: 800;
  line-height: 1.3;
}

h1 {
  font-size: 1.75rem;
}

h2 {
  font-size: 1.375rem;
}

h3 {
  font-size: 0.9375rem;
}

small,
dt {
  display: block;
  font-size: 0.75rem;
  font-weight: 600;
  color: var(--text-secondary);
}

a {
  color: inherit;
  text-decoration: none;
}

button {
  border: 0;
  font: inherit;
  color: inherit;
  text-align: start;
  background: none;
  cursor: pointer;
}

ul {
  list-style: none;
}

img {
  display: block;
}

:focus-visible,
label:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
