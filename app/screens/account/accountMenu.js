const SHOP_SECTION = {
  title: 'Hob & Hatch',
  rows: [
    { screen: 'Offers', icon: 'pricetags-outline', label: 'Offers' },
    { screen: 'Depots', icon: 'storefront-outline', label: 'Collection depots' },
    { screen: 'Help', icon: 'help-buoy-outline', label: 'Help and contact' },
  ],
};

function buildBuyingSection(pricedQuoteCount) {
  return {
    title: 'Buying',
    rows: [
      { screen: 'Orders', icon: 'receipt-outline', label: 'Orders' },
      { screen: 'Wishlist', icon: 'heart-outline', label: 'Wishlist' },
      {
        screen: 'Quotes',
        icon: 'document-text-outline',
        label: 'Quotes',
        value: pricedQuoteCount > 0 && `${pricedQuoteCount} ready`,
      },
      { screen: 'Leases', icon: 'calendar-outline', label: 'Lease requests' },
      { screen: 'ServiceForms', icon: 'construct-outline', label: 'Returns and claims' },
    ],
  };
}

const CHECKOUT_SECTION = {
  title: 'Payment and delivery',
  rows: [
    { screen: 'Cards', icon: 'card-outline', label: 'Saved cards' },
    { screen: 'Addresses', icon: 'location-outline', label: 'Sites and addresses' },
    { screen: 'PublicSector', icon: 'business-outline', label: 'Public sector ordering' },
  ],
};

function buildSettingsSection({ kwhPricePence, pushOptIn }) {
  return {
    title: 'Settings',
    rows: [
      {
        screen: 'KwhPrice',
        icon: 'flash-outline',
        label: 'kWh price',
        value: kwhPricePence ? `${kwhPricePence}p` : 'Not set',
      },
      { screen: 'VoiceSettings', icon: 'volume-high-outline', label: 'Voice settings' },
      {
        screen: 'Notifications',
        icon: 'notifications-outline',
        label: 'Notifications',
        value: pushOptIn ? 'On' : 'Off',
      },
      { screen: 'PasswordChange', icon: 'key-outline', label: 'Change password' },
      { screen: 'DeleteAccount', icon: 'trash-outline', tone: 'danger', label: 'Delete account' },
    ],
  };
}

/** Returns the menu's sections, grouped into the columns that a tablet shows side by side. */
export function buildMenuColumns(user, pricedQuoteCount) {
  if (!user) return [[SHOP_SECTION]];
  return [
    [buildBuyingSection(pricedQuoteCount), CHECKOUT_SECTION],
    [buildSettingsSection(user), SHOP_SECTION],
  ];
}
