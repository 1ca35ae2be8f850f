import { AccountScreen } from './AccountScreen.js';
import { AddressesScreen } from './sites/AddressesScreen.js';
import { AddressFormScreen } from './sites/AddressFormScreen.js';
import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { PasswordChangeScreen } from './PasswordChangeScreen.js';
import { PasswordResetScreen } from './PasswordResetScreen.js';
import { ProfileScreen } from './ProfileScreen.js';
import { PublicSectorScreen } from './PublicSectorScreen.js';
import { SignInScreen } from './SignInScreen.js';

export const accountScreens = {
  Account: { component: AccountScreen, path: 'account', isTab: true },
  SignIn: { component: SignInScreen, path: 'sign-in' },
  PasswordReset: { component: PasswordResetScreen, path: 'forgotten-password' },
  Profile: { component: ProfileScreen, path: 'account/profile', requiresSignIn: true },
  Addresses: { component: AddressesScreen, path: 'account/addresses', requiresSignIn: true },
  AddressForm: { component: AddressFormScreen, path: 'account/address', requiresSignIn: true },
  PasswordChange: { component: PasswordChangeScreen, path: 'account/password', requiresSignIn: true },
  PublicSector: { component: PublicSectorScreen, path: 'account/public-sector', requiresSignIn: true },
  DeleteAccount: { component: DeleteAccountScreen, path: 'account/delete', requiresSignIn: true },
};
