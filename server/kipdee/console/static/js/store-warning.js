// Shows the product form's app store warning while the administrator types.
const warning = document.getElementById('store-warning');
const aprInput = document.getElementById('max_apr');
const termInput = document.getElementById('min_term_months');

function updateWarning() {
  const apr = parseFloat(aprInput.value.replace(',', '.'));
  const isAprTooHigh = apr > Number(warning.dataset.maxApr);
  const isTermTooShort =
    parseFloat(termInput.value) < Number(warning.dataset.minTermMonths);
  warning.hidden = !isAprTooHigh && !isTermTooShort;
}

aprInput.form.addEventListener('input', updateWarning);
updateWarning();
