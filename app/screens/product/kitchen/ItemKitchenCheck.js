import { listChoices } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { hasSiteRequirements } from '@hobandhatch/domain/catalogue/siteCheck/siteRequirements.js';
import { SiteWarnings } from '../../../components/SiteWarnings.js';
import { FactRow } from '../item/FactRow.js';
import { KitchenCard } from './KitchenCard.js';

const PASSED_LABELS = {
  gasType: 'Right gas',
  electricalSupply: 'Supply is enough',
  doorWidth: 'Fits the doorway',
  wallLength: 'Fits the wall',
};

const listMismatches = (siteChecks) => siteChecks.filter(({ isMet }) => !isMet);

/** It looks at every variant and choice, so that the check does not come and go with the selections. */
function isCheckRelevant({ product, line }) {
  const sources = [
    line.specification,
    ...product.variants,
    ...listChoices(product).map(({ choice }) => choice),
  ];
  return product.configurable || sources.some(hasSiteRequirements);
}

/** Compares the item of `purchase` with the chosen site. It is absent for an item that suits any kitchen. */
export function ItemKitchenCheck({ ref, editor, purchase, children }) {
  const { product, site, siteChecks } = purchase;
  const mismatches = listMismatches(siteChecks);
  if (product.isDiscontinued || (mismatches.length === 0 && !isCheckRelevant(purchase))) return null;
  const passedLabels = siteChecks.filter(({ isMet }) => isMet).map(({ kind }) => PASSED_LABELS[kind]);
  return (
    <KitchenCard ref={ref}>
      {children}
      {passedLabels.length > 0 && (
        <FactRow icon="checkmark-circle-outline" tone="success" label={passedLabels.join(' · ')} />
      )}
      <SiteWarnings
        isPlain
        mismatches={mismatches}
        site={site}
        product={product}
        selections={editor.selections}
        onApplyFix={(fix) => editor.actions.setSelections(fix.selections)}
      />
    </KitchenCard>
  );
}

/** Names the first mismatch of `purchase` beside the main action, and scrolls to the check in `checkRef`. */
export function MismatchNotice({ purchase, checkRef }) {
  const [mismatch, ...otherMismatches] = listMismatches(purchase.siteChecks);
  if (!mismatch) return null;
  return (
    <FactRow
      icon="warning-outline"
      tone="warning"
      variant="captionStrong"
      label={
        otherMismatches.length > 0
          ? `${mismatch.message} (+${otherMismatches.length}\u00A0more)`
          : mismatch.message
      }
      onPress={() => checkRef.current?.reveal()}
    />
  );
}
