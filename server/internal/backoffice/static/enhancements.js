// Conveniences only: every page works without this file.

for (const button of document.querySelectorAll('[data-print]')) {
  button.hidden = false;
  button.addEventListener('click', () => window.print());
}

// A request above the server's body limit is refused unread, which would lose the other fields.
for (const input of document.querySelectorAll('[data-max-bytes]')) {
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.dataset.sizeError : '');
    input.reportValidity();
  });
}

for (const form of document.querySelectorAll('[data-unsaved]')) {
  form.addEventListener('input', () => (form.dataset.unsaved = 'true'));
}

window.addEventListener('beforeunload', (event) => {
  const isSubmitting = document.querySelector('form[aria-busy]');
  if (!isSubmitting && document.querySelector('[data-unsaved="true"]')) event.preventDefault();
});

// A double click must not submit twice. The timeout frees a form whose request was cancelled.
const BUSY_TIMEOUT_MS = 10_000;

for (const form of document.querySelectorAll('form[method="post"]')) {
  form.addEventListener('submit', (event) => {
    if (form.ariaBusy) event.preventDefault();
    form.ariaBusy = 'true';
    setTimeout(() => (form.ariaBusy = null), BUSY_TIMEOUT_MS);
  });
  window.addEventListener('pageshow', () => (form.ariaBusy = null));
}
