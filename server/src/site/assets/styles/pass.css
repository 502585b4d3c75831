/* The face of a card or ticket. It uses only --brand and --on-brand, so any color is readable. */
.pass {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  padding: 20px;
  border-radius: 24px;
  background: var(--brand);
  color: var(--on-brand);
  box-shadow:
    inset 0 0 0 1px rgb(0 0 0 / 8%),
    0 12px 28px -12px rgb(34 27 46 / 35%);
}
.pass progress {
  color: inherit;
}
.pass-holder {
  font-size: 1rem;
  font-weight: 500;
}
.pass-headline {
  font-size: clamp(1.625rem, 8vw, 2rem);
  font-weight: 800;
  line-height: 1.2;
}
.pass-gifts {
  display: flex;
  justify-content: center;
  gap: 8px;
  padding: 6px 12px;
  border-radius: 99px;
  background: var(--on-brand);
  color: var(--brand);
  font-weight: 800;
}
.pass-code {
  justify-self: center;
  width: 200px;
  padding: 4px 4px 12px;
  border-radius: 16px;
  background: #fff;
  color: #000;
  font-size: 1.125rem;
  font-weight: 800;
  letter-spacing: 0.08em;
  line-height: 1;
  text-align: center;
}
.qr-code {
  display: block;
  width: 100%;
  border-radius: 12px;
}

.brand-mark {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.125rem;
  font-weight: 800;
  line-height: 1.2;
}
:is(.pass, nav) .brand-name {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
.brand-logo {
  flex: none;
  max-width: 40%;
  max-height: 44px;
  border-radius: 10px;
  object-fit: contain;
}
.brand-monogram {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: var(--on-brand);
  color: var(--brand);
  font-size: 24px;
  text-transform: uppercase;
}

.stamp-grid {
  --columns: 5;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px 0;
}
.stamp-grid:has(> :nth-child(n + 7):nth-child(-n + 8):last-child) {
  --columns: 4;
}
.stamp-grid:has(> :nth-child(6):last-child, > :nth-child(11)) {
  --columns: 6;
}
.stamp-grid:has(> :nth-child(n + 19):last-child) {
  --columns: 10;
}
.stamp {
  --size: min(52px, 84% / var(--columns));
  display: grid;
  place-items: center;
  width: var(--size);
  margin-inline: calc((99.9% / var(--columns) - var(--size)) / 2);
  aspect-ratio: 1;
  border: 2px dashed;
  border-radius: 50%;
}
.stamp:empty {
  opacity: 0.5;
}
.stamp .icon {
  width: 60%;
  height: auto;
}
.stamp-filled {
  border: 0;
  background: var(--on-brand);
  color: var(--brand);
}
