import { AddressFormScreen } from './AddressFormScreen.js';
import { SignInScreen } from './SignInScreen.js';

export const accountScreens = {
  SignIn: { component: SignInScreen, path: 'sign-in' },
  AddressForm: { component: AddressFormScreen, path: 'account/address', requiresSignIn: true },
};
