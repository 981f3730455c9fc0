// All arithmetic is in BigInt, because a float error can add 1,000 LAK to a rounded payment.

export interface LoanTerms {
  amount: number;
  apr: number;
  termMonths: number;
}

export interface Instalment {
  month: number;
  payment: number;
  principal: number;
  interest: number;
  balance: number;
}

const PAYMENT_ROUNDING_LAK = 1000n;
// The monthly rate is the APR in hundredths of a percent, divided by this.
const RATE_DENOMINATOR = 120_000n;

function getRateNumerator(apr: number): bigint {
  return BigInt(Math.round(apr * 100));
}

function roundUpPayment(numerator: bigint, denominator: bigint): number {
  const divisor = denominator * PAYMENT_ROUNDING_LAK;
  return Number(((numerator + divisor - 1n) / divisor) * PAYMENT_ROUNDING_LAK);
}

/** Returns P·r / (1 − (1 + r)^−n) with r = apr / 1200, rounded up to 1,000 LAK. */
export function calculateMonthlyPayment({
  amount,
  apr,
  termMonths,
}: LoanTerms): number {
  const rate = getRateNumerator(apr);
  const months = BigInt(termMonths);
  if (rate === 0n) {
    return roundUpPayment(BigInt(amount), months);
  }
  const growth = (RATE_DENOMINATOR + rate) ** months;
  return roundUpPayment(
    BigInt(amount) * rate * growth,
    RATE_DENOMINATOR * (growth - RATE_DENOMINATOR ** months),
  );
}

/** The rounded-up payment can clear the balance before the last month. */
export function calculateSchedule(terms: LoanTerms): Instalment[] {
  const monthlyPayment = calculateMonthlyPayment(terms);
  const rate = getRateNumerator(terms.apr);
  const instalments: Instalment[] = [];
  let balance = terms.amount;
  for (let month = 1; balance > 0; month += 1) {
    const interest = Number(
      (BigInt(balance) * rate + RATE_DENOMINATOR / 2n) / RATE_DENOMINATOR,
    );
    const amountDue = balance + interest;
    // Rounded interest can leave a few kip, which the last month takes.
    const payment =
      month === terms.termMonths
        ? amountDue
        : Math.min(monthlyPayment, amountDue);
    balance = amountDue - payment;
    instalments.push({
      month,
      payment,
      principal: payment - interest,
      interest,
      balance,
    });
  }
  return instalments;
}
