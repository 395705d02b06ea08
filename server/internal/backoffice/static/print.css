@page {
  margin: 14mm;
}
:root {
  color-scheme: light;
  --background: #fff;
  --surface: #fff;
  --surface-raised: #fff;
  --map-background: #fff;
  --accent-card-gradient: none;
  --divider: #999;
  --foreground: #000;
  --foreground-secondary: #333;
  --foreground-tertiary: #333;
  --accent: #000;
}
.signed-in,
main {
  max-width: none;
  padding: 0;
}
main {
  display: block;
}
main > * {
  margin-bottom: 12px;
}
#sidebar,
.signed-in .top-bar,
.toolbar,
.banner,
.button,
.icon-tile,
.row-actions > .actions,
main:has(.driver-sheet) .page-header {
  display: none;
}
.card {
  border-radius: 0;
}
.tag {
  border: 1px solid;
  background: none;
  color: var(--foreground);
}
tr {
  break-inside: avoid;
}

/* Each driver gets a page, with a box to tick at every stop. */
.driver-sheet:has(table) ~ .driver-sheet:has(table) {
  break-before: page;
}
.driver-sheet .tag.shuttle {
  border-width: 2px;
}
tbody .row-actions::after {
  content: '';
  display: block;
  width: 20px;
  height: 20px;
  margin-left: auto;
  border: 1.5px solid;
}
