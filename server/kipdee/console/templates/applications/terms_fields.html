{{ forms.field(form.approved_amount) }}
<div class="field-grid">
  {{ forms.field(form.approved_term_months) }}
  {{ forms.field(form.approved_apr) }}
</div>
