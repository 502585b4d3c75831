// Adds a live card preview and regional suggestions to the set-up form, which works without them.

const PREVIEW_DEBOUNCE_MS = 120;
/** The fields for which each select's options carry a suggestion in their dataset. */
const DEPENDENT_FIELDS = {
  country: ['currency', 'timeZone'],
  currency: ['pointsPerCurrency', 'bigBillThreshold'],
};

const container = document.getElementById('setup');
const form = container.closest('form');
const fields = form.elements;
const savedLogo = container.querySelector('.brand-logo');
const editedFieldNames = new Set();
let chosenLogo;
let previewTimer;
let latestRequestId = 0;

function suggestValue(name, value) {
  if (!value || editedFieldNames.has(name)) return;
  fields[name].value = value;
  suggestDependentValues(name);
}

function suggestDependentValues(name) {
  for (const dependentName of DEPENDENT_FIELDS[name] ?? []) {
    suggestValue(
      dependentName,
      fields[name].selectedOptions[0]?.dataset[dependentName],
    );
  }
}

function suggestBrowserRegion() {
  const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
  const option = [...fields.timeZone.options].find(({value, dataset}) =>
    [value, dataset.alias].includes(timeZone),
  );
  suggestValue('country', option?.dataset.country);
  suggestValue('timeZone', option?.value);
}

function serializeForm() {
  const formData = new FormData(form);
  formData.delete('logo');
  // FormData omits the radio buttons once they are disabled.
  formData.set('programType', fields.programType.value);
  return new URLSearchParams(formData);
}

/** Returns null if the server cannot be reached or refuses. */
async function fetchPreview() {
  const html = await fetch(container.dataset.previewUrl, {
    method: 'POST',
    body: serializeForm(),
  })
    .then(response => response.text())
    .catch(() => '');
  return new DOMParser()
    .parseFromString(html, 'text/html')
    .getElementById('card-preview');
}

async function updatePreview() {
  const requestId = ++latestRequestId;
  const preview = await fetchPreview();
  if (!preview || requestId !== latestRequestId) return;

  const logo = chosenLogo ?? (fields.removeLogo?.checked ? null : savedLogo);
  if (logo) preview.querySelector('.brand-monogram').replaceWith(logo);
  document.getElementById(preview.id).replaceWith(preview);
  preview.style.setProperty('--brand', preview.dataset.color);
  preview.style.setProperty('--on-brand', preview.dataset.textColor);
}

function schedulePreview() {
  clearTimeout(previewTimer);
  previewTimer = setTimeout(updatePreview, PREVIEW_DEBOUNCE_MS);
}

function createLogoImage(file) {
  return Object.assign(document.createElement('img'), {
    className: 'brand-logo',
    alt: '',
    src: URL.createObjectURL(file),
  });
}

form.addEventListener('input', schedulePreview);

fields.logo.addEventListener('change', () => {
  const [file] = fields.logo.files;
  chosenLogo = file && createLogoImage(file);
});

for (const swatch of form.querySelectorAll('[data-swatch]')) {
  swatch.hidden = false;
  swatch.addEventListener('click', () => {
    fields.cardColor.value = swatch.dataset.swatch;
    schedulePreview();
  });
}

if (container.dataset.pristine) {
  suggestBrowserRegion();
  form.addEventListener('input', ({target}) => {
    editedFieldNames.add(target.name);
    suggestDependentValues(target.name);
  });
}
