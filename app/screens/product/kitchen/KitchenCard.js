import { getSiteName } from '@hobandhatch/domain/accounts/addresses.js';
import { useNavigation } from '@react-navigation/native';
import { memo, use, useImperativeHandle, useRef, useState } from 'react';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { RevealFieldContext } from '../../../components/FormScrollView.js';
import { Text } from '../../../components/Text.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useSite } from '../../../hooks/useSite.js';
import { BASKET_SOURCE_ID } from '../../../stores/checkoutStore.js';
import { useUser } from '../../../stores/sessionStore.js';
import { describeKitchen } from '../../account/sites/SiteFacts.js';
import { AddressSheet } from '../../checkout/fulfilment/AddressSheet.js';
import { FactRow } from '../item/FactRow.js';

const NEW_SITE_PARAMS = { sourceId: BASKET_SOURCE_ID, idField: 'addressId' };

function KitchenInvitation({ label, onPress }) {
  return (
    <FactRow
      icon="home-outline"
      tone="primary"
      variant="bodyStrong"
      label={label}
      note="We’ll check the gas, supply and doorway."
      onPress={onPress}
    />
  );
}

function SiteChoice({ site, sites, chooseSite }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const details = site && describeKitchen(site);
  const openScreen = (name, params) => {
    setIsSheetOpen(false);
    navigation.navigate(name, params);
  };
  const openKitchen = () => openScreen('Kitchen', { addressId: site.id });
  return (
    <>
      <FactRow
        icon="home-outline"
        variant="bodyStrong"
        label={site ? getSiteName(site) : 'No site chosen'}
        note={details}
        actionLabel="Change"
        onPress={() => setIsSheetOpen(true)}
      />
      {site && !details && (
        <FactRow
          tone="primary"
          variant="bodyStrong"
          icon="add-circle-outline"
          label="Add its gas, supply and doorway"
          onPress={openKitchen}
        />
      )}
      <AddressSheet
        isOpen={isSheetOpen}
        title="Shopping for"
        addresses={sites}
        selectedId={site?.id}
        onSelect={(id) => id !== site?.id && chooseSite({ id })}
        onClose={() => setIsSheetOpen(false)}
      >
        {site && (
          <Button
            label="Edit this kitchen’s details"
            icon="create-outline"
            variant="tinted"
            onPress={openKitchen}
          />
        )}
        <Button
          label="Add a site"
          icon="add"
          variant="text"
          onPress={() => openScreen('AddressForm', NEW_SITE_PARAMS)}
        />
      </AddressSheet>
    </>
  );
}

const ChosenSite = memo(() => {
  const navigation = useNavigation();
  const user = useUser();
  const isOnline = useIsOnline();
  const siteChoice = useSite();
  if (!user)
    return (
      <KitchenInvitation label="Sign in to add your kitchen" onPress={() => navigation.navigate('SignIn')} />
    );
  if (!siteChoice.sites) {
    return (
      <Text color="secondary">
        {isOnline ? 'We’ll check once your sites have loaded.' : 'We’ll check when you’re back online.'}
      </Text>
    );
  }
  if (siteChoice.sites.length > 0) return <SiteChoice {...siteChoice} />;
  return (
    <KitchenInvitation
      label="Add your kitchen"
      onPress={() => navigation.navigate('AddressForm', NEW_SITE_PARAMS)}
    />
  );
});

/** The site that the customer is shopping for, over the results in `children`. `ref.reveal()` scrolls to it. */
export function KitchenCard({ ref, children }) {
  const cardRef = useRef(null);
  const revealView = use(RevealFieldContext);
  useImperativeHandle(ref, () => ({ reveal: () => revealView(cardRef.current) }), [revealView]);
  return (
    <Card ref={cardRef} testID="kitchen-check" title="Will it work in my kitchen?">
      <ChosenSite />
      {children}
    </Card>
  );
}
