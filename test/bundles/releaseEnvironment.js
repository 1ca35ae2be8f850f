export const RELEASE_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://shop.example',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.example',
  APP_BUILD_REVISION: '7',
  APPLE_PAY_MERCHANT_ID: 'merchant.example.shop',
};
