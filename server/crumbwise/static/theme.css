/* The app's colours and typeface, for the server's HTML pages. */

@font-face {
  font-family: "Plus Jakarta Sans";
  font-weight: 200 800;
  font-display: swap;
  src: url("fonts/plus-jakarta-sans-latin.woff2") format("woff2");
}

@font-face {
  font-family: "Plus Jakarta Sans";
  font-weight: 200 800;
  font-display: swap;
  src: url("fonts/plus-jakarta-sans-latin-ext.woff2") format("woff2");
  unicode-range: U+0100-0130, U+0132-0151, U+0154-02BA, U+1E00-1E9F;
}

:root {
  color-scheme: light dark;
  --primary: #8bc34a;
  --on-primary: #1b2d0f;
  --green: #3f7420;
  --green-tint: #f1f8e9;
  --brown: #7b4626;
  --brown-tint: #f5ede8;
  --background: #f8f9fa;
  --surface: #fff;
  --text: #2e2e2e;
  --muted: #5a636b;
  --divider: #e9ecef;
  --dedicated: #256b2f;
  --dedicated-tint: #e3f3e1;
  --well-prepared: #0b6478;
  --well-prepared-tint: #dff2f6;
  --some-safeguards: #8a5200;
  --some-safeguards-tint: #fdf0d5;
  --higher-risk: #b3122b;
  --higher-risk-tint: #fce6e8;
  --unknown: #5a636b;
  --unknown-tint: #eceff1;
}

@media (prefers-color-scheme: dark) {
  :root {
    --green: #a5d66a;
    --green-tint: #1b2d0f;
    --brown: #d4a07a;
    --brown-tint: #281e14;
    --background: #0f0f0f;
    --surface: #1c1c1e;
    --text: #f2f2f7;
    --muted: #a1a1a6;
    --divider: #2c2c2e;
    --dedicated: #8fd694;
    --dedicated-tint: #17301a;
    --well-prepared: #6fcfe3;
    --well-prepared-tint: #0f2c33;
    --some-safeguards: #f5c26b;
    --some-safeguards-tint: #33260d;
    --higher-risk: #ff8f8f;
    --higher-risk-tint: #3a1518;
    --unknown: #b0b6bc;
    --unknown-tint: #2c2c2e;
  }
}

body { --tone: var(--green); --tint: var(--green-tint); }
.dedicated { --tone: var(--dedicated); --tint: var(--dedicated-tint); }
.well_prepared { --tone: var(--well-prepared); --tint: var(--well-prepared-tint); }
.some_safeguards { --tone: var(--some-safeguards); --tint: var(--some-safeguards-tint); }
.higher_risk { --tone: var(--higher-risk); --tint: var(--higher-risk-tint); }
.unknown { --tone: var(--unknown); --tint: var(--unknown-tint); }
