import { ServiceFormNewScreen } from './ServiceFormNewScreen.js';
import { ServiceFormScreen } from './ServiceFormScreen.js';
import { ServiceFormsScreen } from './ServiceFormsScreen.js';

export const serviceFormScreens = {
  ServiceForms: { getComponent: () => ServiceFormsScreen, path: 'forms', requiresSignIn: true },
  ServiceFormNew: { getComponent: () => ServiceFormNewScreen, path: 'forms/new', requiresSignIn: true },
  ServiceForm: { getComponent: () => ServiceFormScreen, path: 'forms/:formId', requiresSignIn: true },
};
