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
