.card {
  --card-padding: 24px;
  padding: var(--card-padding);
  border: 1px solid var(--divider);
  border-radius: 20px;
  background: var(--surface);
}
.accent-card {
  border-color: color-mix(in srgb, var(--accent) 30%, transparent);
  background: var(--accent-card-gradient);
}
.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  margin-bottom: 16px;
}
.stack > .card-header {
  margin-bottom: 0;
}
.card-footer {
  margin-top: 16px;
}
dialog.card {
  width: min(420px, 100vw - 32px);
  border-color: var(--outline);
  background: var(--surface-raised);
  color: inherit;
  text-align: left;
  white-space: normal;
}
dialog h2 {
  margin-bottom: 6px;
}
dialog .actions {
  justify-content: end;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 56px;
  text-align: center;
}
.empty p {
  max-width: 30em;
  color: var(--foreground-secondary);
  text-wrap: balance;
  word-break: auto-phrase;
}
.empty .button {
  margin-top: 12px;
}
.emblem {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin-bottom: 28px;
  border: 2px solid;
  border-radius: 50%;
  box-shadow:
    0 0 0 10px color-mix(in srgb, currentColor 8%, transparent),
    0 0 0 20px color-mix(in srgb, currentColor 4%, transparent);
  color: var(--accent);
}
.emblem .icon {
  width: 30px;
  height: 30px;
}

dt {
  color: var(--foreground-secondary);
  font-size: 0.8125rem;
}
.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(45%, 190px), 1fr));
  gap: 12px;
}
.figures .card {
  padding: 18px 20px;
}
.figures dd {
  font-size: clamp(1.125rem, 5.4vw, 1.75rem);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: -0.03em;
}
.figures .accent-card dd {
  color: var(--accent);
}
.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(30%, 140px), 1fr));
  gap: 20px 24px;
}

.setup-steps {
  margin: 12px 0 -10px;
}
.setup-steps a {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 14px;
  padding: 10px 0;
  border-top: 1px solid var(--divider);
  font-weight: 700;
  text-decoration: none;
}
.setup-steps a:hover {
  color: var(--accent);
}

.partners {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 12px;
}
.partners .card {
  height: 100%;
  padding: 14px 20px;
  font-weight: 700;
  text-decoration: none;
}
.partners .card:hover {
  background: var(--surface-raised);
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  gap: 12px;
}
.photos > .card {
  overflow: hidden;
  padding: 0;
}
.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  object-fit: cover;
}
.photos > .card > .actions {
  padding: 12px;
}
.photos > .card > .actions > .button {
  margin-left: auto;
}

@media (width <= 700px) {
  .card {
    --card-padding: 16px;
  }
  .figures .card {
    padding: 14px 16px;
  }
  .figures > :first-child:nth-last-child(3) {
    grid-column: 1 / -1;
  }
}
