import { useState } from 'react';
import { useShopQuery } from '../../api/shop.js';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { DisclosureList, FaqList } from '../../components/Disclosure.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PrivacyPolicyLink } from '../../components/PrivacyPolicyLink.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Row } from '../../components/Stack.js';
import { Heading } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../theme/metrics.js';
import { ContactCard } from './ContactCard.js';

function TopicRow({ children }) {
  if (!useLayout().isTablet) return <ChipRow>{children}</ChipRow>;
  return (
    <Row gap="sm" isWrapping>
      {children}
    </Row>
  );
}

function FaqSection({ faqItems }) {
  const topics = [...new Set(faqItems.map((item) => item.topic))];
  const [chosenTopic, setChosenTopic] = useState(null);
  const selectedTopic = topics.includes(chosenTopic) ? chosenTopic : topics[0];
  return (
    <>
      <Heading style={{ paddingTop: spacing.sm }}>Frequently asked questions</Heading>
      <TopicRow>
        {topics.map((topic) => (
          <Chip
            key={topic}
            label={topic}
            isSelected={topic === selectedTopic}
            onPress={() => setChosenTopic(topic)}
          />
        ))}
      </TopicRow>
      <Card style={{ paddingVertical: spacing.xs }}>
        <FaqList faqItems={faqItems.filter((item) => item.topic === selectedTopic)} />
      </Card>
    </>
  );
}

function HelpContent({ shop: { contact, faqItems, policies } }) {
  const { isTablet } = useLayout();
  const contactCard = contact && <ContactCard contact={contact} />;
  return (
    <Screen title="Help" sidebar={isTablet && contactCard}>
      {!isTablet && contactCard}
      {faqItems.length > 0 && <FaqSection faqItems={faqItems} />}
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
      <PrivacyPolicyLink />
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
