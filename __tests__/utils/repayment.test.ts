import fc from 'fast-check';
import {
  calculateMonthlyPayment,
  calculateSchedule,
  type LoanTerms,
} from '../../src/utils/repayment';
import inputCases from '../../test-data/input-cases.json';
import { PROPERTY_OPTIONS } from '../support/properties';

function checkForAnyTerms(assertProperty: (terms: LoanTerms) => void): void {
  const anyTerms = fc.record({
    amount: fc.integer({ min: 1, max: 999_999_999_999 }),
    apr: fc.integer({ min: 0, max: 9999 }).map(hundredths => hundredths / 100),
    termMonths: fc.integer({ min: 1, max: 120 }),
  });
  fc.assert(fc.property(anyTerms, assertProperty), PROPERTY_OPTIONS);
}

describe('calculateMonthlyPayment', () => {
  it.each(inputCases.monthlyPayment)(
    'returns $expected for $amount at APR $apr over $termMonths months',
    ({ expected, ...terms }) => {
      expect(calculateMonthlyPayment(terms)).toBe(expected);
    },
  );

  it('returns a multiple of 1,000 LAK for any terms', () => {
    checkForAnyTerms(terms => {
      expect(calculateMonthlyPayment(terms) % 1000).toBe(0);
    });
  });
});

describe('calculateSchedule', () => {
  it('splits each payment into interest and principal', () => {
    expect(
      calculateSchedule({ amount: 1_000_000, apr: 24, termMonths: 3 }),
    ).toEqual([
      {
        month: 1,
        payment: 347_000,
        principal: 327_000,
        interest: 20_000,
        balance: 673_000,
      },
      {
        month: 2,
        payment: 347_000,
        principal: 333_540,
        interest: 13_460,
        balance: 339_460,
      },
      {
        month: 3,
        payment: 346_249,
        principal: 339_460,
        interest: 6789,
        balance: 0,
      },
    ]);
  });

  it.each([
    [1_000_049, 10_000],
    [1_000_050, 10_001],
  ])('rounds the interest on %d half up to %d', (amount, interest) => {
    expect(calculateSchedule({ amount, apr: 12, termMonths: 1 })).toMatchObject(
      [{ interest }],
    );
  });

  it('ends before the last month when the rounded payment clears the balance', () => {
    const schedule = calculateSchedule({
      amount: 2500,
      apr: 0,
      termMonths: 12,
    });

    expect(schedule.map(({ payment }) => payment)).toEqual([1000, 1000, 500]);
  });

  it('repays exactly the amount for any terms', () => {
    checkForAnyTerms(terms => {
      const totalPrincipal = calculateSchedule(terms).reduce(
        (sum, { principal }) => sum + principal,
        0,
      );

      expect(totalPrincipal).toBe(terms.amount);
    });
  });

  it('ends within the term for any terms', () => {
    checkForAnyTerms(terms => {
      expect(calculateSchedule(terms).length).toBeLessThanOrEqual(
        terms.termMonths,
      );
    });
  });

  it('charges the indicative payment in every month but the last for any terms', () => {
    checkForAnyTerms(terms => {
      const monthlyPayment = calculateMonthlyPayment(terms);

      const instalments = calculateSchedule(terms).slice(0, -1);

      expect(
        instalments.filter(({ payment }) => payment !== monthlyPayment),
      ).toEqual([]);
    });
  });
});
