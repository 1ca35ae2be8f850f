import { QuoteRequestScreen } from './QuoteRequestScreen.js';
import { QuoteScreen } from './QuoteScreen.js';
import { QuotesScreen } from './QuotesScreen.js';

export const quoteScreens = {
  Quotes: { getComponent: () => QuotesScreen, path: 'quotes', requiresSignIn: true },
  QuoteRequest: { getComponent: () => QuoteRequestScreen, path: 'quotes/new', requiresSignIn: true },
  Quote: { getComponent: () => QuoteScreen, path: 'quotes/:quoteId', requiresSignIn: true },
};
