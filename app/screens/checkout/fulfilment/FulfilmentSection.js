import { formatAddress } from '@hobandhatch/domain/accounts/addresses.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card.js';
import { Chip } from '../../../components/Chip.js';
import { QueryState } from '../../../components/QueryState.js';
import { Divider, Row } from '../../../components/Stack.js';
import { createStyles } from '../../../theme/theme.js';
import { AddressChoice } from './AddressChoice.js';
import { ChoiceSummary } from './ChoiceSummary.js';
import { DeliveryByQuoteNotice, DestinationNotice } from './FulfilmentNotices.js';

function DepotChoice({ depot, onChange }) {
  return (
    <ChoiceSummary
      caption="Collect from"
      title={depot?.name}
      description={depot && formatAddress(depot)}
      note="Free collection. We'll email you when it's ready."
      changeLabel="Change depot"
      onChange={onChange}
    />
  );
}

/** Edits the fulfilment of a `usePricedCheckout` result. `children` follow the address or depot. */
export function FulfilmentSection({
  checkout: { source, fulfilment, priceQuery, isDeliveryByQuote },
  children,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isCollection, isComplete } = fulfilment;
  const openDepotPicker = () => navigation.navigate('DepotPicker', source.params);
  const renderAddress = (field) => (
    <AddressChoice sourceId={source.sourceId} fulfilment={fulfilment} field={field} />
  );

  return (
    <Card>
      <Row gap="sm" isWrapping>
        <Chip
          label="Delivery"
          isSelected={!isCollection}
          onPress={() => source.updateChoice({ depotId: null })}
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
            <DestinationNotice choice={source.choice} fulfilment={fulfilment} />
            {isCollection ? (
              <DepotChoice depot={fulfilment.depot} onChange={openDepotPicker} />
            ) : (
              renderAddress('deliveryAddress')
            )}
            {isDeliveryByQuote && <DeliveryByQuoteNotice error={priceQuery.error} lines={source.lines} />}
            {children}
            {(isCollection || isComplete) && (
              <>
                <Divider />
                {renderAddress('billingAddress')}
              </>
            )}
          </>
        )}
      </QueryState>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ chip: { flexGrow: 1, paddingHorizontal: spacing.md } }));
