main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1180px;
  margin: 0 auto;
  padding: 36px 40px 64px;
}
main > .section-label {
  margin: 8px 0 -4px;
}
.signed-in {
  padding-left: 248px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
main:has(> .narrow) > * {
  max-width: 820px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr));
  align-items: start;
  gap: 16px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.actions:empty {
  display: none;
}
.pager {
  justify-content: center;
}
.media {
  display: flex;
  align-items: center;
  gap: 12px;
}
.skip-link {
  position: fixed;
  z-index: 3;
  top: 8px;
  left: 8px;
}
.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
  margin-bottom: 8px;
}
.page-title {
  flex: 1 1 130px;
}
.page-title p {
  margin-top: 4px;
  color: var(--foreground-secondary);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--target-size);
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.03em;
  text-decoration: none;
  white-space: nowrap;
}
.brand small {
  padding-top: 4px;
}
.top-bar {
  display: none;
  align-items: center;
  justify-content: space-between;
  padding: 8px 16px;
}

/* The sidebar is a popover, which is always shown on a wide screen. */
#sidebar {
  position: fixed;
  inset: 0 auto 0 0;
  flex-direction: column;
  width: 248px;
  height: 100%;
  margin: 0;
  padding: 14px;
  border: 0;
  border-right: 1px solid var(--divider);
  background: var(--surface);
  color: inherit;
  scrollbar-width: thin;
}
#sidebar:popover-open {
  display: flex;
}
#sidebar .brand {
  flex: none;
  padding: 0 6px;
}
#sidebar .section-label {
  margin: 14px 10px 4px;
  font-size: 0.6875rem;
}
#sidebar li a {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--small-target-size);
  padding: 0 10px;
  border-radius: 10px;
  color: var(--foreground-secondary);
  font-size: 0.875rem;
  text-decoration: none;
}
#sidebar li a:hover {
  background: var(--surface-raised);
  color: var(--foreground);
}
#sidebar li a[aria-current] {
  background: color-mix(in srgb, var(--accent) 15%, transparent);
  color: var(--accent);
  font-weight: 700;
}
#sidebar form {
  display: grid;
  gap: 8px;
  margin-top: auto;
  padding: 16px 0 0 6px;
}
::backdrop {
  background: rgb(0 0 0 / 60%);
}

.signed-out {
  min-height: 100dvh;
  background: radial-gradient(
      720px 480px at 50% 0,
      color-mix(in srgb, var(--accent) 14%, transparent),
      transparent
    )
    var(--background);
}
.signed-out .top-bar {
  display: flex;
  max-width: 460px;
  margin: 0 auto;
  padding: min(16vh, 10vw) 20px 0;
}
.signed-out main {
  max-width: 460px;
  padding: 36px 20px;
}

@media (width > 900px) {
  #sidebar {
    display: flex;
  }
}
@media (width <= 900px) {
  main {
    padding: 20px 16px 48px;
  }
  h1 {
    font-size: 1.5rem;
  }
  .page-title:first-child {
    flex-basis: 100%;
  }
  .signed-in {
    padding-left: 0;
  }
  .signed-in .top-bar {
    position: sticky;
    z-index: 2;
    top: 0;
    display: flex;
    border-bottom: 1px solid var(--divider);
    background: var(--surface);
  }
}
