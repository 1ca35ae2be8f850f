import { createStyles } from '../theme/theme.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

export function DetailRow({ label, value }) {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  row: { alignItems: 'baseline' },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
}));
