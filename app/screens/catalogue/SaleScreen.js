import { ListingScreen } from './ListingScreen.js';

export function SaleScreen() {
  return (
    <ListingScreen
      title="On sale"
      scope={{ onSale: true }}
      emptyMessage="Nothing is on sale today. Please look again soon."
    />
  );
}
