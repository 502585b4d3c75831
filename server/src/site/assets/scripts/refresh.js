// Keeps the parts of a card or ticket marked `data-refresh` current. A page on the home screen
// has no reload button, and a reload without a connection would replace the QR with an error.

const POLL_INTERVAL_MS = 10_000;
const HTTP_GONE = 410;

async function refreshRegions() {
  if (document.hidden) return;
  const response = await fetch(location.pathname).catch(() => undefined);
  if (!response?.ok && response?.status !== HTTP_GONE) return;

  const page = new DOMParser().parseFromString(
    await response.text(),
    'text/html',
  );
  for (const region of document.querySelectorAll('[data-refresh]')) {
    const latest = page.getElementById(region.id);
    if (!latest) return location.reload();
    if (!latest.isEqualNode(region)) region.replaceWith(latest);
  }
}

document.addEventListener('visibilitychange', refreshRegions);
window.addEventListener('online', refreshRegions);
setInterval(refreshRegions, POLL_INTERVAL_MS);
