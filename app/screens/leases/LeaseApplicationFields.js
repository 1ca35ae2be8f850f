import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { LEASE_COST_NOTE, listLeaseCosts } from '@hobandhatch/domain/sales/leaseCosts.js';
import { LEASE_TERMS_MONTHS, leaseRules } from '@hobandhatch/domain/sales/leases.js';
import { useShopQuery } from '../../api/shop.js';
import { Card } from '../../components/Card.js';
import { FormField } from '../../components/FormField.js';
import { RadioGroupField } from '../../components/RadioGroupField.js';
import { Text } from '../../components/Text.js';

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

function buildTermChoice(termMonths, costs) {
  const cost = costs.find((termCost) => termCost.termMonths === termMonths);
  return {
    value: termMonths,
    label: `${termMonths} months`,
    description:
      cost && `${formatPence(cost.monthlyPence)} a month · ${formatPence(cost.totalPence)} in total`,
  };
}

/** `netPence` is the price of the goods, and is undefined while they are unpriced or below the lease minimum. */
export function LeaseApplicationFields({ control, netPence }) {
  const leaseRates = useShopQuery().data?.leaseRates ?? [];
  const costs = netPence ? listLeaseCosts(leaseRates, netPence) : [];
  const terms = LEASE_TERMS_MONTHS.map((termMonths) => buildTermChoice(termMonths, costs));
  return (
    <>
      <Card title="Over how long?">
        <Text color="secondary">
          {costs.length > 0 && `${LEASE_COST_NOTE} `}We’ll confirm the monthly figure. There is nothing to pay
          now.
        </Text>
        <RadioGroupField
          control={control}
          name="termMonths"
          label="Term"
          choices={terms}
          requiredMessage="Choose a term."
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
