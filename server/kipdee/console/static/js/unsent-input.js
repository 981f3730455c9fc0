// A form submitted after the idle timeout redirects to sign-in, which then
// reopens the page. This module restores the form's input there.
const STORAGE_KEY = 'submittedForm';

const { staffId } = document.querySelector('.console').dataset;
const form = document.querySelector('main form[method="post"]');

function saveInput() {
  // The hidden `version` is included, so that a record changed meanwhile still conflicts.
  const controls = [...form.querySelectorAll('input, select, textarea')]
    .filter(({ name, type }) => type !== 'password' && name !== 'csrf_token')
    .map(({ name, value, checked }) => ({ name, value, checked }));
  sessionStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ staffId, path: location.pathname, controls }),
  );
}

function restoreInput() {
  const submitted = JSON.parse(sessionStorage.getItem(STORAGE_KEY));
  if (submitted?.staffId === staffId && submitted.path === location.pathname) {
    for (const control of submitted.controls) {
      Object.assign(form.elements[control.name], control);
    }
  }
}

if (form && document.referrer.includes('/console/sign-in')) {
  restoreInput();
}
sessionStorage.removeItem(STORAGE_KEY);
form?.addEventListener('submit', saveInput);
