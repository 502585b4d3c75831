.icon {
  flex: none;
  width: 1.375em;
  height: 1.375em;
  fill: currentColor;
}
.icon-badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5em;
  height: 2.5em;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
}
.panel {
  padding: clamp(16px, 3vw, 24px);
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--shadow);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 1.5px solid transparent;
  border-radius: 12px;
  background: none;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  transition: transform 0.1s;
}
.button:hover {
  box-shadow: inset 0 0 0 100px rgb(128 128 128 / 10%);
}
.button:active {
  transform: scale(0.97);
}
.button-primary {
  border-color: rgb(0 0 0 / 12%);
  background: var(--button);
  color: var(--on-button);
}
.button-secondary {
  border-color: var(--border);
  background: var(--card);
  color: var(--text);
}
.button-danger {
  background: var(--danger);
  color: var(--card);
}
.button-wallet {
  background: #000;
  color: #fff;
}
.button-text {
  min-height: 44px;
  padding: 4px 8px;
  color: var(--accent);
}

.tone-info {
  background: var(--accent-tint);
  color: var(--primary);
}
.tone-success {
  background: var(--success-tint);
  color: var(--success);
}
.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.tone-danger {
  background: var(--danger-tint);
  color: var(--danger);
}
.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 700;
}
.pill {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 99px;
  font-size: 0.875rem;
  font-weight: 700;
  white-space: nowrap;
}

.list {
  margin-block: -12px;
}
.list-row {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  padding-block: 12px;
}
.list-row + .list-row {
  border-top: var(--divider);
}
.list-text {
  /* Long text stays beside the icon, and moves .list-end to the next line. */
  flex: 1 1 auto;
  max-width: calc(100% - 2.5em - 12px);
}
.list-title {
  font-weight: 700;
}
.list-link {
  color: inherit;
  text-decoration: none;
}
.list-link:hover {
  text-decoration: underline;
}
.list-link::after {
  content: '';
  position: absolute;
  inset: 0;
}
.list-end {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-left: auto;
}

.facts {
  display: grid;
  gap: 6px;
}
.facts li {
  display: flex;
  gap: 8px;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 28rem;
  margin-inline: auto;
  padding-block: 12px;
  text-align: center;
}
.empty-state .icon-badge {
  font-size: 1.5rem;
}

summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding-block: 10px;
  font-weight: 700;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  content: '';
  flex: none;
  width: 9px;
  height: 9px;
  margin: -4px 4px 0;
  border: solid var(--text-muted);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
[open] > summary::after {
  margin-top: 4px;
  rotate: 225deg;
}
details.panel {
  padding-block: 8px;
}
details.panel[open] {
  padding-bottom: 20px;
}

progress {
  width: 100%;
  height: 10px;
  overflow: hidden;
  border: 0;
  border-radius: 5px;
  appearance: none;
  background: rgb(128 128 128 / 30%);
  color: var(--accent);
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  border-radius: 5px;
  background: currentColor;
}
progress::-moz-progress-bar {
  background: currentColor;
}
