const REFRESH_INTERVAL_MS = 1500;

const inbox = document.getElementById('inbox');
let shownMarkup = inbox.innerHTML;

setInterval(async () => {
  const response = await fetch('/dev/inbox');
  const markup = await response.text();
  // Replacing unchanged markup would clear the selection and close open messages.
  if (markup === shownMarkup) return;
  shownMarkup = markup;
  inbox.innerHTML = markup;
}, REFRESH_INTERVAL_MS);
