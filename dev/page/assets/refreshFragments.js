const REFRESH_INTERVAL_MS = 1500;

for (const element of document.querySelectorAll('[data-fragment-url]')) {
  let shownMarkup = element.innerHTML;

  setInterval(async () => {
    const response = await fetch(element.dataset.fragmentUrl);
    const markup = await response.text();
    // Replacing unchanged markup would clear the selection and close open messages.
    if (markup === shownMarkup) return;
    shownMarkup = markup;
    element.innerHTML = markup;
  }, REFRESH_INTERVAL_MS);
}
