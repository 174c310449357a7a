:root {
  --brand: #fd501e;
  --primary: #d63a0a;
  --primary-pressed: #a82b07;
  --accent: #c2330a;
  --tint: #fff3ed;
  --canvas: #f6f7f9;
  --fill: #eef1f5;
  --night: #001233;
  --navy: #002a5c;
  --on-dark: #c5d0e3;
  --glass: rgb(255 255 255 / 13%);
  --ink: #0f1b33;
  --body: #475569;
  --muted: #5f6b80;
  --edge: #848fa1;
  --divider: #e4e8ee;
  --danger: #b91c1c;
  --done: #4ade9b;
  --dusk: linear-gradient(140deg, var(--night), var(--navy) 58%, #5b3358 82%, var(--accent));
  --gap: 16px;
  --gutter: 20px;
  --top-bar-height: 64px;
  --touch-size: 44px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--canvas);
  color: var(--ink);
  font:
    500 14px/1.43 Pretendard,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  word-break: keep-all;
}

h1,
h2 {
  font-size: 20px;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.3;
}

h3 {
  font-size: 15px;
}

small {
  display: block;
  color: var(--muted);
  font-size: 12px;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
select,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button,
summary {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
}

.card {
  overflow: hidden;
  border-radius: 20px;
  background: white;
  box-shadow: 0 4px 16px rgb(0 18 51 / 6%);
}

.stack {
  display: grid;
  gap: 12px;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.media {
  display: flex;
  align-items: center;
  gap: 10px;
}

.media > .icon {
  color: var(--muted);
}

/* Tones colour pills, avatars, banners and buttons. */
.accent {
  --tone: var(--accent);
  --tone-fill: var(--tint);
}

.info,
[data-state='submitted'],
[data-state='provisioned'] {
  --tone: #1d4ed8;
  --tone-fill: #e8f0fe;
}

.violet,
[data-state='approved'],
[data-state='installed'] {
  --tone: #6d28d9;
  --tone-fill: #f1eafe;
}

.warning,
[data-state='ready'],
[data-state='shipped'],
[data-payment$='pending'] {
  --tone: #92400e;
  --tone-fill: #fef3c7;
}

.success,
[data-state='activated'],
[data-state='active'],
[data-payment='paid'] {
  --tone: #15753a;
  --tone-fill: #e6f6ec;
}

.danger,
[data-state='rejected'],
[data-state='failed'] {
  --tone: var(--danger);
  --tone-fill: #fdecec;
}

.pill,
.avatar,
.banner {
  background: var(--tone-fill, var(--fill));
  color: var(--tone, var(--body));
  font-weight: 700;
}

.pill {
  display: inline-block;
  padding: 4px 10px;
  border-radius: 12px;
  font-size: 12px;
  line-height: 16px;
  white-space: nowrap;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 50%;
  font-size: 12px;
}

.banner {
  display: flex;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
}

.intro {
  color: var(--body);
}
