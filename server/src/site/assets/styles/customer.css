:root {
  --button: var(--brand);
  --on-button: var(--on-brand);
  --accent: var(--text);
  --accent-tint: var(--page);
}
.customer-main {
  max-width: 28rem;
  margin-inline: auto;
  padding: clamp(12px, 4vw, 40px) clamp(12px, 4vw, 16px) 0;
}
.customer-footer {
  display: grid;
  gap: 4px;
  padding: 24px 16px 40px;
  text-align: center;
}
.birthday-parts {
  display: grid;
  grid-template-columns: 3.25rem minmax(0, 1fr) 4.5rem;
  gap: 6px;
}
.birthday-parts label {
  color: var(--text-muted);
  font-size: 0.875rem;
}
.terms {
  white-space: pre-line;
  unicode-bidi: plaintext;
}
.customer-main .button-text {
  text-decoration: underline;
}
@media (display-mode: standalone) {
  .browser-only {
    display: none;
  }
}
