import { useState } from 'react';
import { useShopQuery } from '../../api/shop.js';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { DisclosureList, FaqList } from '../../components/Disclosure.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Row } from '../../components/Stack.js';
import { useLayout } from '../../hooks/useLayout.js';
import { ContactCard } from './ContactCard.js';

function FaqCard({ faqItems }) {
  const topics = [...new Set(faqItems.map((item) => item.topic))];
  const [chosenTopic, setChosenTopic] = useState(null);
  const selectedTopic = topics.includes(chosenTopic) ? chosenTopic : topics[0];
  return (
    <Card title="Frequently asked questions">
      <Row gap="sm" isWrapping>
        {topics.map((topic) => (
          <Chip
            key={topic}
            label={topic}
            isSelected={topic === selectedTopic}
            onPress={() => setChosenTopic(topic)}
            style={{ maxWidth: '100%' }}
          />
        ))}
      </Row>
      <FaqList faqItems={faqItems.filter((item) => item.topic === selectedTopic)} />
    </Card>
  );
}

function HelpContent({ shop: { contact, faqItems, policies } }) {
  const { isTablet } = useLayout();
  const contactCard = contact && <ContactCard contact={contact} />;
  return (
    <Screen title="Help" sidebar={isTablet && contactCard}>
      {!isTablet && contactCard}
      {faqItems.length > 0 && <FaqCard faqItems={faqItems} />}
      {policies.length > 0 && (
        <Card title="Customer service">
          <DisclosureList items={policies} />
        </Card>
      )}
      {!contact && faqItems.length + policies.length === 0 && (
        <EmptyState
          icon="help-buoy-outline"
          title="No help articles yet"
          message="Please look again later."
        />
      )}
    </Screen>
  );
}

export function HelpScreen() {
  return (
    <QueryScreen title="Help" query={useShopQuery()}>
      {(shop) => <HelpContent shop={shop} />}
    </QueryScreen>
  );
}
