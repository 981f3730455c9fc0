import { collateralTypeValues } from '../../../src/services/api/schema';
import {
  collateralSchema,
  createCollateralFormValues,
  DETAIL_NAMES_BY_TYPE,
} from '../../../src/utils/forms/collateralForm';
import { getFieldErrors } from '../../support/getFieldErrors';
import { buildCollateral } from '../../support/server/records';
import { installFakeClock } from '../../support/time';

const VALUES = createCollateralFormValues(buildCollateral());
const EMPTY_DETAILS = createCollateralFormValues().details;

const TYPE_CASES = [
  {
    type: 'land',
    input: { titleNumber: '໐໑໐໖-0482', areaSquareMeters: '3,200.5' },
    details: { titleNumber: '0106-0482', areaSquareMeters: 3200.5 },
  },
  {
    type: 'vehicle',
    input: { plate: 'ກກ  1234', make: ' Honda ', year: '2028' },
    details: { plate: 'ກກ 1234', make: 'Honda', year: 2028 },
  },
  {
    type: 'machinery',
    input: { model: 'Kubota RT140 ', serial: ' SN-77' },
    details: { model: 'Kubota RT140', serial: 'SN-77' },
  },
  {
    type: 'gold_silver',
    input: { metal: 'gold', weightGrams: '15,2' },
    details: { metal: 'gold', weightGrams: 15.2 },
  },
  {
    type: 'deposit_account',
    input: { bank: 'BCEL', accountLast4: '໐໐໔໒' },
    details: { bank: 'BCEL', accountLast4: '0042' },
  },
  {
    type: 'salary',
    input: { employer: 'Pakse School', monthlySalary: '4.500.000' },
    details: { employer: 'Pakse School', monthlySalary: 4_500_000 },
  },
  {
    type: 'project',
    input: { name: 'Coffee 2027', expectedIncome: '90 000 000' },
    details: { name: 'Coffee 2027', expectedIncome: 90_000_000 },
  },
  {
    type: 'guarantor',
    input: {
      name: 'ຄຳ',
      idNumber: '01-22',
      phone: '020 5555 1234',
      relation: 'Sister',
    },
    details: {
      name: 'ຄຳ',
      idNumber: '01-22',
      phone: '+8562055551234',
      relation: 'Sister',
    },
  },
] as const;

// The year is 2027.
beforeEach(installFakeClock);

it.each(TYPE_CASES)(
  'parses the typed details of type=$type, and no others',
  ({ type, input, details }) => {
    const values = {
      ...VALUES,
      type,
      details: { ...VALUES.details, ...input },
    };

    expect(collateralSchema.parse(values).details).toEqual(details);
  },
);

it.each(TYPE_CASES)(
  'parses the form values of a stored item of type=$type back to its details',
  typeCase => {
    const values = createCollateralFormValues({
      ...buildCollateral(),
      ...typeCase,
    });

    expect(collateralSchema.parse(values).details).toEqual(typeCase.details);
  },
);

it.each(collateralTypeValues)(
  'requires exactly the details that the form shows for type=%s',
  type => {
    const errors = getFieldErrors(collateralSchema, {
      ...VALUES,
      type,
      details: EMPTY_DETAILS,
    });

    expect(Object.entries(errors)).toEqual(
      DETAIL_NAMES_BY_TYPE[type].map(name => [`details.${name}`, 'required']),
    );
  },
);

it.each([
  ['land', 'areaSquareMeters', '3.200', 'invalid_measurement'],
  ['land', 'areaSquareMeters', '1,000,000,000', 'out_of_range'],
  ['vehicle', 'year', '1949', 'invalid_year'],
  ['vehicle', 'year', '2029', 'invalid_year'],
  ['machinery', 'serial', '7'.repeat(33), 'over_32_characters'],
  ['gold_silver', 'weightGrams', '0', 'invalid_measurement'],
  ['deposit_account', 'accountLast4', '12345', 'invalid_last4'],
  ['salary', 'monthlySalary', '0', 'amount_zero'],
  ['project', 'expectedIncome', '1e6', 'invalid_amount'],
  ['guarantor', 'name', '123', 'invalid_name'],
  ['guarantor', 'phone', '12345', 'invalid_phone'],
])('reports type=%s with %s=%j as %s', (type, name, value, message) => {
  const values = {
    ...VALUES,
    type,
    details: { ...EMPTY_DETAILS, [name]: value },
  };

  expect(getFieldErrors(collateralSchema, values)[`details.${name}`]).toBe(
    message,
  );
});

it.each([
  ['description', 'required', ''],
  ['estimatedValue', 'amount_zero', '0'],
  ['photoIds', 'photo_required', []],
])('reports %s as %s', (name, message, value) => {
  expect(
    getFieldErrors(collateralSchema, { ...VALUES, [name]: value }),
  ).toEqual({ [name]: message });
});
