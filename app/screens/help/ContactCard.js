import { Linking } from 'react-native';
import { Card } from '../../components/Card.js';
import { IconDisc } from '../../components/Icon.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Divider, Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { showPrompt } from '../../stores/feedbackStore.js';

/** A tablet may have no phone or mail app, so `fallbackPrompt` gives the details to use elsewhere. */
function openContactLink(url, fallbackPrompt) {
  return Linking.openURL(url).catch(() => showPrompt(fallbackPrompt));
}

function ContactDetail({ icon, title, lines }) {
  if (!lines?.length) return null;
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <IconDisc name={icon} tone="secondary" size={40} />
      <Stack gap="xxs" isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        <Text selectable color="secondary">
          {lines.join('\n')}
        </Text>
      </Stack>
    </Row>
  );
}

export function ContactCard({ contact: { phone, email, openingHours, addressLines } }) {
  const callShop = () =>
    openContactLink(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`, {
      icon: 'call-outline',
      title: "This device can't make calls",
      message: `Call us on ${phone}.`,
    });
  const emailShop = () =>
    openContactLink(`mailto:${email}`, {
      icon: 'mail-outline',
      title: "Email isn't set up on this device",
      message: `Write to us at ${email}.`,
    });
  return (
    <Card title="Contact us">
      <MenuRow icon="call-outline" label="Call us" description={phone} onPress={callShop} />
      <MenuRow icon="mail-outline" label="Email us" description={email} onPress={emailShop} />
      <Divider />
      <ContactDetail icon="time-outline" title="Opening hours" lines={openingHours} />
      <ContactDetail icon="business-outline" title="Address" lines={addressLines} />
    </Card>
  );
}
