import { QuoteRequestScreen } from './QuoteRequestScreen.js';
import { QuoteScreen } from './QuoteScreen.js';
import { QuotesScreen } from './QuotesScreen.js';

export const quoteScreens = {
  Quotes: { component: QuotesScreen, path: 'quotes', requiresSignIn: true },
  QuoteRequest: { component: QuoteRequestScreen, path: 'quotes/new', requiresSignIn: true },
  Quote: { component: QuoteScreen, path: 'quotes/:quoteId', requiresSignIn: true },
};
