.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--target-size);
  padding: 4px 18px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--surface-control);
  color: var(--foreground);
  font: inherit;
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(1.15);
}
.button:active {
  scale: 0.97;
}
[aria-busy] .button {
  cursor: progress;
}
.button.primary {
  min-width: 120px;
  border: 0;
  background: var(--accent-gradient) var(--accent);
  color: var(--background);
}
.button.danger {
  color: var(--danger);
}
.button.quiet {
  padding-inline: 12px;
  border-color: transparent;
  background: none;
  color: var(--accent);
}
.button.small {
  gap: 6px;
  min-height: var(--small-target-size);
  padding: 0 12px;
  border-radius: 10px;
  font-size: 0.8125rem;
}
.button.icon-only {
  flex: none;
  width: var(--target-size);
  padding: 0;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.toolbar input {
  flex: 1 1 140px;
  width: 0;
  max-width: 420px;
}
.toolbar input[type='date'] {
  max-width: 180px;
}

.tabs {
  display: flex;
  border-bottom: 1px solid var(--outline);
}
.tabs a {
  margin-bottom: -1px;
  padding: 10px 24px;
  border-bottom: 2px solid transparent;
  color: var(--foreground-secondary);
  font-weight: 700;
  text-decoration: none;
}
.tabs a[aria-current] {
  border-color: var(--accent);
  color: var(--accent);
}

.tag {
  display: inline-block;
  padding: 3px 9px;
  border-radius: 8px;
  background: color-mix(in srgb, currentColor 15%, transparent);
  color: var(--tint, var(--foreground-secondary));
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}
li.tag {
  white-space: normal;
}
.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 15%, transparent);
  color: var(--tint, var(--accent));
  object-fit: cover;
}
.icon-tile.area-east {
  background: var(--east-gradient);
  color: var(--foreground);
}
.icon-tile.area-wide {
  background: var(--accent-gradient);
  color: var(--background);
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, var(--tint) 35%, transparent);
  border-radius: 14px;
  background: color-mix(in srgb, var(--tint) 12%, transparent);
}
.banner .icon {
  margin-top: 2px;
  color: var(--tint);
}

.disclosure summary {
  width: fit-content;
  margin-top: 4px;
  padding: 11px 0;
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 700;
  cursor: pointer;
}
.disclosure:not([open]) {
  margin-bottom: -11px;
}

.changes {
  margin-top: 6px;
  font-size: 0.8125rem;
}
.changes span {
  margin-right: 6px;
}
.changes span,
.changes del {
  color: var(--foreground-secondary);
}
