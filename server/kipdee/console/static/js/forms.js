// The second request of a double click would be refused as a version conflict.
document.addEventListener('submit', event => {
  if (event.target.hasAttribute('aria-busy')) {
    event.preventDefault();
  }
  event.target.setAttribute('aria-busy', 'true');
});

// The back-forward cache restores a page with its attributes.
window.addEventListener('pageshow', () => {
  for (const form of document.forms) {
    form.removeAttribute('aria-busy');
  }
});

document.querySelector('[aria-invalid]')?.focus();
