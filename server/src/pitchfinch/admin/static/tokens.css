/* The phone app's design tokens. No other stylesheet holds a color. */
:root {
  color-scheme: light dark;

  --background: light-dark(#f8fafc, #0f172a);
  --card: light-dark(#ffffff, #1e293b);
  --inset: light-dark(#f1f5f9, #29364b);
  --track: light-dark(#e2e8f0, #0b1120);
  --hairline: light-dark(#e2e8f0, #334155);
  --input-border: light-dark(#94a3b8, #64748b);
  --text: light-dark(#0f172a, #f8fafc);
  --text-secondary: light-dark(#475569, #cbd5e1);
  --text-muted: light-dark(#5b6b82, #a3b1c6);
  --primary: light-dark(#2563eb, #60a5fa);
  --on-primary: light-dark(#ffffff, #0f172a);
  --selection-fill: light-dark(#dbeafe, #1e3a5f);
  --selection-text: light-dark(#1d4ed8, #93c5fd);
  --danger: light-dark(#b91c1c, #fca5a5);
  --backdrop: #020617a6;
  --card-shadow: 0 6px 18px light-dark(#0f172a0d, transparent);

  --control-radius: 14px;
  --card-radius: 20px;
  --sheet-radius: 28px;
  --control-height: 3rem;
  --touch-target: 2.75rem;
}

.tint-beauty {
  --tint-fill: light-dark(#fce7f3, #4d1a36);
  --tint-text: light-dark(#be185d, #f9a8d4);
}

.tint-fashion {
  --tint-fill: light-dark(#ede9fe, #35256b);
  --tint-text: light-dark(#6d28d9, #c4b5fd);
}

.tint-green,
.tint-fitness {
  --tint-fill: light-dark(#dcfce7, #12402a);
  --tint-text: light-dark(#166534, #86efac);
}

.tint-food {
  --tint-fill: light-dark(#ffedd5, #4a2410);
  --tint-text: light-dark(#9a3412, #fdba74);
}

.tint-blue,
.tint-tech {
  --tint-fill: var(--selection-fill);
  --tint-text: var(--selection-text);
}

.tint-lifestyle {
  --tint-fill: light-dark(#ccfbf1, #113f3c);
  --tint-text: light-dark(#115e59, #5eead4);
}

.tint-gold {
  --tint-fill: light-dark(#fef3c7, #422f0b);
  --tint-text: light-dark(#92400e, #fcd34d);
}

.tint-red {
  --tint-fill: light-dark(#fee2e2, #4c1517);
  --tint-text: var(--danger);
}

.tint-slate {
  --tint-fill: light-dark(#e2e8f0, #334155);
  --tint-text: light-dark(#334155, #e2e8f0);
}
