export const MAX_LINE_QUANTITY = 99;
export const MAX_BASKET_LINES = 200;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_FREE_TEXT_LENGTH = 5000;
export const MAX_PRODUCT_OPTIONS = 60;
export const MAX_PRODUCT_CHOICES = 600;
export const MAX_UNPAID_ORDERS = 10;
export const PAYMENT_WINDOW_MINUTES = 30;
