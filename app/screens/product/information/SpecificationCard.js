import { needsConnection } from '@hobandhatch/domain/catalogue/siteCheck/siteRequirements.js';
import { View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { DetailRow } from '../../../components/DetailRow.js';
import { FitterSheetLink } from '../../../components/FitterSheetLink.js';
import { memoizeByValue } from '../../../components/memoizeByValue.js';
import { createStyles } from '../../../theme/theme.js';

function listRows(product, { variant, weightKg }) {
  const { specifications = [], dutyHoursPerDay } = variant ?? product;
  const ownRows = [
    { name: product.configurable ? 'Weight before options' : 'Weight', value: weightKg && `${weightKg} kg` },
    { name: 'Typical use', value: dutyHoursPerDay && `${dutyHoursPerDay} h a day` },
  ];
  const isListed = ({ name }) => specifications.some((row) => row.name.toLowerCase() === name.toLowerCase());
  return [...specifications, ...ownRows.filter((row) => row.value && !isListed(row))];
}

const SpecificationTable = memoizeByValue(({ rows }) => {
  const styles = useStyles();
  return rows.map(({ name, value }, index) => (
    <View key={index} accessible style={index > 0 && styles.dividedRow}>
      <DetailRow label={name} value={value} />
    </View>
  ));
});

/** The specifications and weight of the item of `purchase`, with the fitter's sheet of one that has to be fitted. */
export function SpecificationCard({ purchase: { product, item, line } }) {
  const styles = useStyles();
  const rows = listRows(product, item);
  const hasFitterSheet =
    !item.isDiscontinued && (Boolean(line.drawing) || needsConnection(line.specification));
  if (rows.length === 0 && !hasFitterSheet) return null;
  return (
    <Card title="Specifications" style={styles.card}>
      <SpecificationTable rows={rows} />
      {hasFitterSheet && <FitterSheetLink line={line} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: spacing.sm },
  dividedRow: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
}));
