import { LEASE_TERMS_MONTHS, leaseRules } from '@hobandhatch/domain/sales/leases.js';
import { Card } from '../../components/Card.js';
import { FormField } from '../../components/FormField.js';
import { Text } from '../../components/Text.js';
import { createStyles } from '../../theme/theme.js';
import { RadioGroupField } from '../../components/RadioGroupField.js';

const BUSINESS_FIELDS = [
  { name: 'businessName', label: 'Business name', autoComplete: 'organization', autoCapitalize: 'words' },
  { name: 'yearsTrading', label: 'Years trading', hint: 'Enter 0 for a new business.', inputMode: 'numeric' },
  {
    name: 'companyNumber',
    label: 'Company number (optional)',
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
];

export function LeaseApplicationFields({ control }) {
  const styles = useStyles();
  const terms = LEASE_TERMS_MONTHS.map((value) => ({ value, label: `${value} months`, style: styles.term }));
  return (
    <>
      <Card title="Over how long?">
        <Text color="secondary">We’ll be in touch with the monthly figure. There is nothing to pay now.</Text>
        <RadioGroupField
          control={control}
          name="termMonths"
          label="Term"
          choices={terms}
          requiredMessage="Choose a term."
          style={styles.terms}
        />
      </Card>
      <Card title="Your business">
        {BUSINESS_FIELDS.map((field) => (
          <FormField key={field.name} control={control} rule={leaseRules[field.name]} {...field} />
        ))}
      </Card>
    </>
  );
}

const useStyles = createStyles(() => ({
  terms: { flexDirection: 'row', flexWrap: 'wrap' },
  term: { flexGrow: 1, minWidth: '45%' },
}));
