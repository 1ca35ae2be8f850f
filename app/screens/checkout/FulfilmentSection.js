import { formatAddress } from '@hobandhatch/domain/accounts/addresses.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { Notice } from '../../components/Notice.js';
import { QueryState } from '../../components/QueryState.js';
import { Divider, Row } from '../../components/Stack.js';
import { updateCheckoutChoice } from '../../stores/checkoutStore.js';
import { createStyles } from '../../theme/theme.js';
import { AddressChoice } from './AddressChoice.js';
import { ChoiceSummary } from './ChoiceSummary.js';
import { useAddAddress } from './useAddAddress.js';

/** Edits the result of `useFulfilment`. `children`, such as the arrival date, follow the address or depot. */
export function FulfilmentSection({ fulfilment, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { quote, isCollection, depot, deliveryAddress } = fulfilment;
  const addAddress = useAddAddress(fulfilment.addressesQuery.data);
  const openDepotPicker = () => navigation.navigate('DepotPicker', quote && { quoteId: quote.id });

  return (
    <Card>
      <Row gap="sm" isWrapping>
        <Chip
          label="Delivery"
          isSelected={!isCollection}
          onPress={() => updateCheckoutChoice({ depotId: null })}
          style={styles.chip}
        />
        <Chip
          label="Click and collect"
          isSelected={isCollection}
          onPress={openDepotPicker}
          style={styles.chip}
        />
      </Row>
      <QueryState query={fulfilment.addressesQuery} offlineTitle="Your addresses need a connection">
        {() => (
          <>
            {quote && !isCollection && !deliveryAddress && (
              <Notice message={`This quote is priced for delivery to ${quote.postcode}.`} />
            )}
            {isCollection ? (
              <ChoiceSummary
                caption="Collect from"
                title={depot?.name}
                description={depot && formatAddress(depot)}
                changeLabel="Change depot"
                onChange={openDepotPicker}
              />
            ) : (
              <AddressChoice fulfilment={fulfilment} field="deliveryAddress" onAddAddress={addAddress} />
            )}
            {children}
            {(isCollection || deliveryAddress) && (
              <>
                <Divider />
                <AddressChoice fulfilment={fulfilment} field="billingAddress" onAddAddress={addAddress} />
              </>
            )}
          </>
        )}
      </QueryState>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ chip: { flexGrow: 1, paddingHorizontal: spacing.md } }));
