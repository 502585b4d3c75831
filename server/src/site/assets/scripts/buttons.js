// Reveals the buttons that cannot work without a script.

const CONFIRMATION_DURATION_MS = 2000;

for (const button of document.querySelectorAll('[data-print]')) {
  button.hidden = false;
  button.addEventListener('click', () => window.print());
}

for (const button of document.querySelectorAll('[data-copy]')) {
  const label = button.textContent;
  // Browsers offer the clipboard only to secure origins.
  button.hidden = !navigator.clipboard;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy);
    button.textContent = 'Copied';
    setTimeout(() => (button.textContent = label), CONFIRMATION_DURATION_MS);
  });
}
