// Behavior that the forms opt into through data attributes.

for (const button of document.querySelectorAll('[data-opens-dialog]')) {
  button.addEventListener('click', () => {
    document.getElementById(button.dataset.opensDialog).showModal();
  });
}

for (const form of document.querySelectorAll('form[method="post"]')) {
  form.addEventListener('submit', (event) => {
    if (form.ariaBusy === 'true') event.preventDefault();
    form.ariaBusy = 'true';
  });
  // The Back button can restore a page exactly as it was left.
  window.addEventListener('pageshow', () => form.removeAttribute('aria-busy'));
}

for (const form of document.querySelectorAll('form[data-confirm-leave]')) {
  let hasUnsavedChanges = form.dataset.confirmLeave === 'always';
  form.addEventListener('input', () => {
    hasUnsavedChanges = true;
  });
  window.addEventListener('beforeunload', (event) => {
    if (hasUnsavedChanges && !document.querySelector('form[aria-busy]')) event.preventDefault();
  });
}

// Refuses an oversized file before the browser spends time on uploading it.
for (const input of document.querySelectorAll('input[data-max-bytes]')) {
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.dataset.tooLargeMessage : '');
    if (isTooLarge) input.reportValidity();
  });
}

// Keeps a choice while its page is filtered or paged through, which loads the page again.
for (const checkbox of document.querySelectorAll('input[data-persists]')) {
  const storageKey = `${location.pathname}:${checkbox.name}`;
  checkbox.checked = JSON.parse(sessionStorage.getItem(storageKey)) ?? checkbox.checked;
  checkbox.addEventListener('change', () => sessionStorage.setItem(storageKey, checkbox.checked));
}
