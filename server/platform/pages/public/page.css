@font-face {
  font-family: 'League Spartan';
  font-weight: 700;
  src: url('fonts/heading.ttf');
  font-display: swap;
}
@font-face {
  font-family: Poppins;
  font-weight: 400;
  src: url('fonts/body.ttf');
  font-display: swap;
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  src: url('fonts/body-semibold.ttf');
  font-display: swap;
}

:root {
  --primary: #7a1fd6;
  --primary-pressed: #5b12a8;
  --tint: #f2e8fd;
  --background: #faf7fe;
  --surface: #fff;
  --border: #eadff7;
  --field-border: #8c8698;
  --text: #1e1a26;
  --text-secondary: #5a5566;
  --success: #146c3a;
  --success-fill: #e3f6ea;
  --warning: #8a4b00;
  --warning-fill: #fff1d6;
  --danger: #b81c32;
  --danger-fill: #fdeaec;
  --info: #1d4fb8;
  --info-fill: #e8f0fe;
  --secondary-fill: #efedf3;
  --image-tile: #faf7fe;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --primary: #c9a0fa;
    --primary-pressed: #dec4fc;
    --tint: #33224a;
    --background: #141019;
    --surface: #1f1a27;
    --border: #352c43;
    --text: #f4f0fa;
    --text-secondary: #b9b2c6;
    --success: #7fdba3;
    --success-fill: #14301f;
    --warning: #ffcb73;
    --warning-fill: #3a2a0c;
    --danger: #ff9aa7;
    --danger-fill: #43161d;
    --info: #9fbeff;
    --info-fill: #172647;
    --secondary-fill: #2b2536;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.5 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
.brand {
  font-family: 'League Spartan', system-ui, sans-serif;
  font-weight: 700;
  line-height: 1.15;
  margin: 0 0 12px;
}

a {
  color: var(--primary);
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  padding: 24px 16px 8px;
  font-size: 26px;
}

.brand img {
  width: 40px;
  height: 40px;
}

.card {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}

.narrow {
  width: min(520px, 100% - 32px);
  margin: 0 auto 32px;
}

.secondary {
  color: var(--text-secondary);
}

label {
  display: block;
  margin-bottom: 16px;
  font-weight: 600;
}

input:not([type='checkbox'], [type='radio']),
select,
textarea {
  display: block;
  width: 100%;
  min-height: 48px;
  margin-top: 4px;
  padding: 10px 14px;
  border: 1px solid var(--field-border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 400;
}

button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 24px;
  border: 0;
  border-radius: 24px;
  background: var(--primary);
  color: var(--surface);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

button:hover,
.button:hover {
  background: var(--primary-pressed);
}

.notice {
  margin: 0 0 16px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--info-fill);
  color: var(--info);
}

.notice.success {
  background: var(--success-fill);
  color: var(--success);
}

.notice.danger {
  background: var(--danger-fill);
  color: var(--danger);
}
