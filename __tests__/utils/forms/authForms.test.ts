import {
  createIdentifierInput,
  registrationSchema,
} from '../../../src/utils/forms/authForms';
import { getFieldErrors } from '../../support/getFieldErrors';

const IDENTIFIER = {
  method: 'phone',
  phone: '020 5555 1234',
  email: 'Noy@Example.la',
};
const VALUES = {
  identifier: IDENTIFIER,
  password: 'mekong27',
  isPrivacyAccepted: true,
};

it.each([
  ['phone', '+8562055551234'],
  ['email', 'noy@example.la'],
])('normalizes the identifier of method=%s', (method, expected) => {
  const values = { ...VALUES, identifier: { ...IDENTIFIER, method } };

  expect(registrationSchema.parse(values).identifier).toBe(expected);
});

it.each(['mekong27', 'ສະບາຍດີ໑', ' spaces 1 '])(
  'accepts the password %j unchanged',
  password => {
    expect(registrationSchema.parse({ ...VALUES, password }).password).toBe(
      password,
    );
  },
);

it.each([
  ['password', 'required', ''],
  ['password', 'weak_password', 'mekong7'],
  ['password', 'weak_password', 'mekongriver'],
  ['password', 'weak_password', '12345678'],
  ['password', 'too_long', 'a'.repeat(128) + '1'],
  ['identifier', 'invalid_phone', { ...IDENTIFIER, phone: '12345' }],
  [
    'identifier',
    'invalid_email',
    { ...IDENTIFIER, method: 'email', email: 'noy' },
  ],
  ['isPrivacyAccepted', 'privacy_required', false],
])('reports %s as %s (case %#)', (name, message, value) => {
  expect(
    getFieldErrors(registrationSchema, { ...VALUES, [name]: value }),
  ).toEqual({ [name]: message });
});

it.each([
  ['+8562055551234', { method: 'phone', phone: '20 5555 1234', email: '' }],
  ['noy@example.la', { method: 'email', phone: '', email: 'noy@example.la' }],
  [null, { method: 'phone', phone: '', email: '' }],
])('createIdentifierInput fills the input for %j', (identifier, expected) => {
  expect(createIdentifierInput(identifier)).toEqual(expected);
});
