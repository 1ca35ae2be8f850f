import { ServiceFormNewScreen } from './ServiceFormNewScreen.js';
import { ServiceFormScreen } from './ServiceFormScreen.js';
import { ServiceFormsScreen } from './ServiceFormsScreen.js';

export const serviceFormScreens = {
  ServiceForms: { component: ServiceFormsScreen, path: 'forms', requiresSignIn: true },
  ServiceFormNew: { component: ServiceFormNewScreen, path: 'forms/new', requiresSignIn: true },
  ServiceForm: { component: ServiceFormScreen, path: 'forms/:formId', requiresSignIn: true },
};
