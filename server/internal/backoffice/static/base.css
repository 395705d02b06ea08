@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(Inter-Regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url(Inter-Bold.ttf);
}

/* Windows ships this typeface, so most Japanese offices never download it. */
@font-face {
  font-family: 'BIZ UDPGothic';
  font-weight: 400;
  font-display: swap;
  src: local('BIZ UDPGothic'), url(BIZUDPGothic-Regular.ttf);
}
@font-face {
  font-family: 'BIZ UDPGothic';
  font-weight: 700;
  font-display: swap;
  src: local('BIZ UDPGothic Bold'), url(BIZUDPGothic-Bold.ttf);
}

:root {
  color-scheme: dark;
  --background: #0a0a0f;
  --surface: #13131a;
  --surface-raised: #1c1c26;
  --surface-control: #242432;
  --divider: rgb(255 255 255 / 7%);
  --outline: rgb(255 255 255 / 13%);
  --foreground: #f0efe8;
  --foreground-secondary: #a9a7b1;
  --foreground-tertiary: #908e9b;
  --accent: #d9b85c;
  --accent-gradient: linear-gradient(100deg, #c9a84c, #e8c76b);
  --accent-card-gradient: linear-gradient(160deg, #2a2518, #171511);
  --east-gradient: linear-gradient(160deg, #2a5f9a, #173557);
  --success: #34c97e;
  --warning: #f5a04a;
  --danger: #f27474;
  --train: #6aa9ec;
  --bus: #45c7b6;
  --shuttle: #b7a0f6;
  --bike: #9bd35a;
  --car: #f08fb4;
  --map-background: #0c1420;
  --target-size: 44px;
  --small-target-size: 34px;
  scroll-padding-block: 88px;
}
@media (pointer: coarse), (max-width: 900px) {
  :root {
    --small-target-size: 44px;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}
body,
h1,
h2,
p,
ul,
ol,
dl,
dd,
fieldset,
legend {
  margin: 0;
  padding: 0;
}
body {
  background: var(--background);
  color: var(--foreground);
  font:
    0.9375rem / 1.5 Inter,
    'BIZ UDPGothic',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
:lang(ja) {
  line-break: strict;
}
h1 {
  font-size: 1.875rem;
  line-height: 1.25;
}
h2 {
  font-size: 1.125rem;
  line-height: 1.35;
}
:is(h1, h2):lang(ja) {
  word-break: auto-phrase;
}
:is(h1, h2):lang(en) {
  letter-spacing: -0.025em;
}
ul,
ol {
  list-style: none;
}
a {
  color: inherit;
  text-underline-offset: 3px;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
[hidden] {
  display: none !important;
}

small,
.hint {
  display: block;
  color: var(--foreground-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
  letter-spacing: 0;
}
.secondary {
  color: var(--foreground-secondary);
}
.identifier {
  font-size: 0.8125rem;
}
.nowrap {
  white-space: nowrap;
}
.message {
  white-space: pre-wrap;
}
.amount {
  color: var(--foreground);
  font-size: 1.1875rem;
  font-variant-numeric: tabular-nums;
}
.section-label,
.section-label:lang(en) {
  color: var(--foreground-tertiary);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: currentColor;
}

/* A tag, tile, banner or legend takes its colour from --tint. */
.accent,
.sales,
.status-idea {
  --tint: var(--accent);
}
.success,
.status-paid,
.status-active,
.status-onSale,
.status-published,
.status-inService,
.status-current,
.status-done,
.status-healthy,
.status-added,
.status-created,
.status-completed,
.status-resolved {
  --tint: var(--success);
}
.warning,
.status-pending,
.status-unsaved,
.status-noShow,
.status-reopened {
  --tint: var(--warning);
}
.danger,
.refunds,
.status-failed,
.status-deleted,
.status-cancelled,
.status-bug {
  --tint: var(--danger);
}
.train,
.status-upcoming,
.status-scheduled,
.status-updated,
.status-imported,
.status-pickedUp,
.status-question {
  --tint: var(--train);
}
.bus {
  --tint: var(--bus);
}
.shuttle {
  --tint: var(--shuttle);
}
.bike {
  --tint: var(--bike);
}
.car {
  --tint: var(--car);
}
