.setup:has([value='stamps']:checked) .points-only,
.setup:has([value='points']:checked) .stamps-only {
  display: none;
}

.setup summary {
  font-size: 1.125rem;
  font-weight: 800;
}

.reward-row {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(5.5rem, 1fr);
  gap: 12px;
}
/* Hides a blank row that follows a blank row. */
.reward-row:not(:has(input:not(:placeholder-shown)))
  + .reward-row:not(:focus-within, :has(input:not(:placeholder-shown))) {
  display: none;
}

.swatches {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
}
.swatches input {
  width: 80px;
  height: 52px;
  margin-right: 8px;
  padding: 4px 6px;
  cursor: pointer;
}
.swatches ::-webkit-color-swatch {
  border: 0;
  border-radius: 7px;
}
.swatches button {
  width: 44px;
  height: 44px;
  padding: 5px;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: pointer;
}
.swatches button:hover {
  padding: 3px;
}
.swatches svg {
  display: block;
  border-radius: 50%;
  box-shadow: 0 0 0 1px rgb(0 0 0 / 12%);
}

@media (min-width: 36rem) {
  .field-pairs {
    grid-template-columns: 1fr 1fr;
  }
}
@media (min-width: 68rem) {
  .setup .card-figure {
    position: sticky;
    top: 24px;
  }
}
