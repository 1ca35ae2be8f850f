import { useAddressesQuery } from '../../../api/addresses.js';
import { useCardsQuery } from '../../../api/cards.js';
import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { AddressCard } from './AddressCard.js';

export function AddressesScreen({ navigation }) {
  const query = useAddressesQuery();
  const cards = useCardsQuery().data;
  return (
    <Screen
      title="Sites and addresses"
      footer={
        <Button
          label="Add an address"
          icon="add"
          requiresConnection
          onPress={() => navigation.navigate('AddressForm')}
        />
      }
    >
      <QueryState query={query}>
        {(addresses) =>
          addresses.length === 0 ? (
            <EmptyState
              icon="location-outline"
              title="No addresses yet"
              message="Add your kitchen's address and it will be ready at checkout."
            />
          ) : (
            addresses.map((address) => (
              <AddressCard
                key={address.id}
                address={address}
                card={cards?.find(({ id }) => id === address.cardId)}
                billingAddress={addresses.find(({ id }) => id === address.billingAddressId)}
                onEdit={() => navigation.navigate('AddressForm', { addressId: address.id })}
              />
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}
