import { getSiteName } from '@hobandhatch/domain/accounts/addresses.js';
import {
  ELECTRICAL_SUPPLY_LABELS,
  SITE_GAS_TYPE_LABELS,
} from '@hobandhatch/domain/catalogue/options/model/supplies.js';
import { formatCardLabel } from '@hobandhatch/domain/payments/cards.js';
import { needsReplacement } from '../../../api/cards.js';
import { Icon } from '../../../components/Icon.js';
import { Divider, Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';

function describeSiteCard({ isCardRemoved }, card) {
  if (isCardRemoved) return { text: 'Its card was removed. Choose another.', color: 'warning' };
  if (card && needsReplacement(card))
    return { text: `${formatCardLabel(card)} needs replacing`, color: 'warning' };
  return { text: card && formatCardLabel(card) };
}

export function describeKitchen({ gasType, electricalSupply, doorWidthMm }) {
  return [
    SITE_GAS_TYPE_LABELS[gasType],
    ELECTRICAL_SUPPLY_LABELS[electricalSupply],
    doorWidthMm && `${doorWidthMm}\u00A0mm doorway`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The optional details that a site has. */
export function SiteFacts({ address, card, billingAddress }) {
  const facts = [
    { icon: 'card-outline', ...describeSiteCard(address, card) },
    { icon: 'receipt-outline', text: billingAddress && `Invoices go to ${getSiteName(billingAddress)}` },
    { icon: 'flame-outline', text: describeKitchen(address) },
    { icon: 'chatbox-ellipses-outline', text: address.instructions },
  ].filter(({ text }) => text);
  if (facts.length === 0) return null;
  return (
    <>
      <Divider />
      <Stack gap="sm">
        {facts.map(({ icon, text, color }) => (
          <Row key={icon}>
            <Icon name={icon} size={18} color={color ?? 'secondary'} />
            <Text color={color} numberOfLines={3}>
              {text}
            </Text>
          </Row>
        ))}
      </Stack>
    </>
  );
}
