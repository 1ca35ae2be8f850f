import { formatAddress } from '@hobandhatch/domain/accounts/addresses.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Notice } from '../../components/Notice.js';
import { Pill } from '../../components/Pill.js';
import { Row } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { createStyles } from '../../theme/theme.js';
import { createDirectionsAction } from './createDirectionsAction.js';

export function formatDistance(distanceMiles) {
  return `${distanceMiles.toFixed(distanceMiles < 10 ? 1 : 0)} miles`;
}

function DepotDetail({ icon, text }) {
  return (
    <Row gap="sm" style={useStyles().detail}>
      <Icon name={icon} color="secondary" />
      <Text>{text}</Text>
    </Row>
  );
}

function DepotAvailability({ canCollect, changes }) {
  if (canCollect) return <Pill label="All your items are in stock" icon="checkmark" tone="success" />;
  const messages = new Set(changes.map((change) => change.message));
  return <Notice tone="warning" message={[...messages].join('\n')} />;
}

/** `availability` is the depot's entry from useDepotAvailabilityQuery. `onChoose` adds the Collect here button. */
export function DepotCard({ depot, availability, isCheckingStock, isSelected, onChoose, ref }) {
  const styles = useStyles();
  const { name, distanceMiles } = depot;
  return (
    <Card
      role="group"
      aria-label={name}
      title={name}
      action={distanceMiles !== undefined && <Pill label={formatDistance(distanceMiles)} tone="secondary" />}
      ref={ref}
      style={isSelected && styles.selected}
    >
      <DepotDetail icon="location-outline" text={formatAddress(depot)} />
      <DepotDetail icon="time-outline" text={depot.openingHours.join('\n')} />
      {isCheckingStock && <Pill label="Checking stock" icon="hourglass-outline" tone="secondary" />}
      {availability && <DepotAvailability {...availability} />}
      <Row gap="sm" isWrapping>
        <Button
          {...createDirectionsAction(depot)}
          variant="tinted"
          isCompact

          style={styles.action}
        />
        {onChoose && (
          <Button
            label="Collect here"
            isCompact
            isDisabled={!availability?.canCollect}
            onPress={() => onChoose(depot)}
            style={styles.action}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  selected: { borderColor: colors.primary },
  detail: { alignItems: 'flex-start' },
  action: { flexGrow: 1 },
}));
