import { getSiteName } from '@hobandhatch/domain/accounts/addresses.js';
import { useAddressesQuery } from '../../api/addresses.js';
import { needsReplacement } from '../../api/cards.js';
import { Notice } from '../../components/Notice.js';
import { CardActions } from './CardActions.js';
import { CardFace } from './CardFace.js';

function CardNotice({ card, siteNames }) {
  if (!needsReplacement(card)) {
    return (
      Boolean(siteNames) && (
        <Notice tone="secondary" icon="location-outline" message={`Pays for ${siteNames}`} />
      )
    );
  }
  return (
    <Notice
      tone="warning"
      title={card.isUnusable ? 'Your bank has stopped this card' : 'This card has expired'}
      message={`Replace it, and the new card takes over ${siteNames ? `for ${siteNames}` : 'from it'}.`}
    />
  );
}

/** A saved card, the sites that it pays for, and what can be done with it. */
export function CardDetails({ card, ...actionProps }) {
  const sites = useAddressesQuery().data?.filter(({ cardId }) => cardId === card.id) ?? [];
  const siteNames = sites.map(getSiteName).join(', ');
  return (
    <>
      <CardFace card={card} />
      <CardNotice card={card} siteNames={siteNames} />
      <CardActions card={card} siteNames={siteNames} {...actionProps} />
    </>
  );
}
