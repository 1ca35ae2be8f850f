import { AccountScreen } from './AccountScreen.js';
import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { PasswordChangeScreen } from './PasswordChangeScreen.js';
import { PasswordResetScreen } from './PasswordResetScreen.js';
import { ProfileScreen } from './ProfileScreen.js';
import { PublicSectorScreen } from './PublicSectorScreen.js';
import { SignInScreen } from './SignInScreen.js';
import { AddressesScreen } from './sites/AddressesScreen.js';
import { AddressFormScreen } from './sites/AddressFormScreen.js';

export const accountScreens = {
  Account: { getComponent: () => AccountScreen, path: 'account', isTab: true },
  SignIn: { getComponent: () => SignInScreen, path: 'sign-in' },
  PasswordReset: { getComponent: () => PasswordResetScreen, path: 'forgotten-password' },
  Profile: { getComponent: () => ProfileScreen, path: 'account/profile', requiresSignIn: true },
  Addresses: { getComponent: () => AddressesScreen, path: 'account/addresses', requiresSignIn: true },
  AddressForm: { getComponent: () => AddressFormScreen, path: 'account/address', requiresSignIn: true },
  PasswordChange: {
    getComponent: () => PasswordChangeScreen,
    path: 'account/password',
    requiresSignIn: true,
  },
  PublicSector: {
    getComponent: () => PublicSectorScreen,
    path: 'account/public-sector',
    requiresSignIn: true,
  },
  DeleteAccount: { getComponent: () => DeleteAccountScreen, path: 'account/delete', requiresSignIn: true },
};
