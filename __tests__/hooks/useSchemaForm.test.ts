import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import Field from '../../src/components/form/Field';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../support/actions';
import {
  renderApplicationForm,
  renderCollateralForm,
  renderIdDocuments,
  renderKycStart,
} from '../support/forms';
import { renderGuestApp, renderSignedInApp } from '../support/renderApp';

async function openGuestForm(buttonName: string) {
  await renderGuestApp();
  await pressButton(buttonName);
}

async function openPasswordReset() {
  await openGuestForm('Sign in');
  await pressButton('Forgot password');
  await fillField('Phone number', '20 5555 1234');
  await pressButton('Send code');
}

async function openPasswordChange() {
  await renderSignedInApp();
  await openTab('Profile');
  await pressButton('Change password');
}

async function openKycForm(kindName: string) {
  await renderKycStart();
  await pressControl('radio', kindName);
  await pressButton('Next');
}

/** Every input renders a `Field`, whose `props` is a new object after each render of that input. */
async function listRenderedInputLabels(action: () => Promise<void>) {
  const previousProps = new Set(
    screen.UNSAFE_getAllByType(Field).map(field => field.props),
  );
  await action();
  return screen
    .UNSAFE_getAllByType(Field)
    .filter(field => !previousProps.has(field.props))
    .map(
      field =>
        field.props.label ??
        field.findAllByType(TextInput)[0]?.props['aria-label'],
    );
}

it.each([
  ['Register', 'Phone number', () => openGuestForm('Register')],
  ['Register', 'Password', () => openGuestForm('Register')],
  ['Sign in', 'Password', () => openGuestForm('Sign in')],
  ['Reset password', 'Verification code', openPasswordReset],
  ['Change password', 'New password', openPasswordChange],
  ['individual KYC', 'Full name', () => openKycForm('Individual')],
  ['business KYC', 'Village', () => openKycForm('Business')],
  ['ID Documents', 'Document number', renderIdDocuments],
  ['application', 'Amount', renderApplicationForm],
  ['collateral', 'Title number', renderCollateralForm],
])(
  'a keystroke in the %s form re-renders no input but %s',
  async (_form, label, openForm) => {
    await openForm();

    const labels = await listRenderedInputLabels(() => fillField(label, '2'));

    expect(labels).toStrictEqual([label]);
  },
);
