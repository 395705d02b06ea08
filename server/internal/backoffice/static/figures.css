.sales-chart {
  padding: 12px 16px 36px 76px;
}
.sales-chart svg {
  display: block;
  overflow: visible;
  width: 100%;
  height: 260px;
}
.sales-chart line {
  stroke: var(--divider);
}
.sales-chart rect {
  fill: var(--tint);
}
.sales-chart g:hover {
  filter: brightness(1.25);
}
.sales-chart text {
  fill: var(--foreground-secondary);
  font-size: clamp(10px, 2.8vw, 12px);
  font-variant-numeric: tabular-nums;
}

.area-map {
  display: block;
  width: 100%;
  max-height: 560px;
  margin-bottom: 12px;
  border-radius: 14px;
  background: var(--map-background);
}
.area-map .outline {
  fill: var(--accent);
  fill-opacity: 0.12;
  fill-rule: evenodd;
  stroke: var(--accent);
  stroke-linejoin: round;
  stroke-width: 2;
}
.area-map circle {
  fill: var(--tint);
}
.area-map circle.outside {
  fill: transparent;
  stroke: var(--foreground-tertiary);
}
.area-map text {
  fill: var(--foreground);
  stroke: var(--map-background);
  stroke-linejoin: round;
  stroke-width: 3;
  font-size: 12px;
  paint-order: stroke;
  pointer-events: none;
}
.area-map .scale {
  fill: none;
  stroke: var(--foreground-secondary);
}

.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 18px;
  color: var(--foreground-secondary);
  font-size: 0.8125rem;
}
.legend li::before {
  content: '';
  display: inline-block;
  width: 9px;
  height: 9px;
  margin-right: 6px;
  border-radius: 50%;
  background: var(--tint);
}
.legend .outside::before {
  border: 1px solid;
}
