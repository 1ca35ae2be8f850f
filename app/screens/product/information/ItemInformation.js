import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { FaqList } from '../../../components/Disclosure.js';
import { MenuRow } from '../../../components/MenuRow.js';
import { Text } from '../../../components/Text.js';
import { useUser } from '../../../stores/sessionStore.js';
import { ReadAloudCard } from '../../voice/ReadAloudCard.js';
import { RunningCost } from '../item/RunningCost.js';
import { CompatibleProducts } from './CompatibleProducts.js';
import { Reviews } from './Reviews.js';
import { SpecificationCard } from './SpecificationCard.js';

const MAX_UNCOLLAPSED_LENGTH = 600;
const COLLAPSED_LINE_COUNT = 6;
const DOCUMENT_KINDS = {
  manual: { icon: 'book-outline', description: 'User manual, PDF' },
  specSheet: { icon: 'document-text-outline', description: 'Spec sheet, PDF' },
};

function Description({ text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <ReadAloudCard title="Description" text={text} settings={useUser() ?? {}}>
      <Text numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>{text}</Text>
      {isCollapsible && (
        <Button
          label={isExpanded ? 'Read less' : 'Read more'}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ReadAloudCard>
  );
}

function Documents({ documents }) {
  const navigation = useNavigation();
  return (
    <Card title="Manuals and spec sheets">
      {documents.map(({ id, kind, title, url }) => (
        <MenuRow
          key={id}
          {...DOCUMENT_KINDS[kind]}
          label={title}
          onPress={() => navigation.navigate('Document', { title, url })}
        />
      ))}
    </Card>
  );
}

const MemoizedDescription = memo(Description);
const MemoizedDocuments = memo(Documents);

/** The cards that do not depend on the selected options. */
const FamilyInformation = memo(({ product }) => {
  const { faqItems } = product;
  return (
    <>
      <CompatibleProducts product={product} />
      <Reviews product={product} />
      {faqItems.length > 0 && (
        <Card title="Questions and answers">
          <FaqList faqItems={faqItems} />
        </Card>
      )}
    </>
  );
});

/** The description, figures and documents of the item of `purchase`, and its product's spares and reviews. */
export function ItemInformation({ purchase }) {
  const { product, item } = purchase;
  const { description } = item.variant ?? product;
  return (
    <>
      {Boolean(description) && <MemoizedDescription text={description} />}
      <SpecificationCard purchase={purchase} />
      <RunningCost purchase={purchase} />
      {item.documents.length > 0 && <MemoizedDocuments documents={item.documents} />}
      <FamilyInformation product={product} />
    </>
  );
}
