/* Fonts, colour tokens and element defaults. */

@font-face {
  font-family: 'Noto Sans Lao';
  font-weight: 400;
  src: url('../fonts/NotoSansLao-Regular.ttf');
}

@font-face {
  font-family: 'Noto Sans Lao';
  font-weight: 600;
  src: url('../fonts/NotoSansLao-SemiBold.ttf');
}

:root {
  --background: #f6f8fb;
  --surface: #ffffff;
  --surface-muted: #edf0f5;
  --border: #e1e6ee;
  --input-border: #8490a3;
  --text: #14213a;
  --text-secondary: #5a6679;
  --primary: #1763d6;
  --primary-tint: #e8f0fe;
  --on-primary: #ffffff;
  --success: #13753c;
  --success-tint: #e3f6ea;
  --warning: #8a5700;
  --warning-tint: #fff3d6;
  --danger: #c0262d;
  --danger-tint: #fdecec;
  --violet: #5b3fc4;
  --violet-tint: #efebfd;
  --accent: #f7b928;
  --brand: #1763d6;
  --brand-dark: #0b2a5e;
  --on-brand: #ffffff;
  --on-brand-secondary: #b9c8e4;
  --control-radius: 12px;
  --card-radius: 16px;
  --card-padding: 20px;
  --card-shadow: 0 2px 8px rgb(20 33 58 / 8%);
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #11151b;
    --surface: #1c2129;
    --surface-muted: #2a313c;
    --border: #2f3744;
    --input-border: #6b7789;
    --text: #f3f6fa;
    --text-secondary: #a5b0c0;
    --primary: #7db4ff;
    --primary-tint: #17304f;
    --on-primary: #0b1b33;
    --success: #6fd695;
    --success-tint: #15311f;
    --warning: #f5c563;
    --warning-tint: #382b0e;
    --danger: #ff9b9b;
    --danger-tint: #3d1c1e;
    --violet: #bfaeff;
    --violet-tint: #2a2350;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

/* Lao letters are smaller than Latin ones at the same font size. */
html:lang(lo) {
  font-size: 107%;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.875rem/1.65 'Noto Sans Lao',
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
b,
strong,
th {
  font-weight: 600;
}

h1 {
  font-size: 1.5rem;
  overflow-wrap: anywhere;
}

h2 {
  font-size: 1rem;
  overflow-wrap: anywhere;
}

a {
  color: var(--primary);
}

small {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

address {
  font-style: normal;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  border: 0;
  background: none;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--focus-color, var(--primary));
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentcolor;
}

.muted {
  color: var(--text-secondary);
}

.nowrap {
  white-space: nowrap;
}
