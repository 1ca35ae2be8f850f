import { View } from 'react-native';
import { useProfileQuery, useSignOutMutation } from '../../api/account.js';
import { useQuotesQuery } from '../../api/quotes.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { Logo } from '../../components/Logo.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Pill } from '../../components/Pill.js';
import { Screen } from '../../components/Screen.js';
import { Row, Stack } from '../../components/Stack.js';
import { Heading, Text } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useUser } from '../../stores/sessionStore.js';
import { createStyles } from '../../theme/theme.js';
import { buildMenuColumns } from './accountMenu.js';

function WelcomeCard({ navigation }) {
  return (
    <Card>
      <Stack gap="sm" style={useStyles().welcome}>
        <Logo size={72} />
        <Heading variant="title" isCentered>
          Your trade account
        </Heading>
        <Text color="secondary" isCentered>
          Pay in two taps, keep a wishlist, ask for quotes and find every invoice.
        </Text>
      </Stack>
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      <Button
        label="Create an account"
        variant="outline"
        onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
      />
    </Card>
  );
}

function ProfileCard({ user, navigation }) {
  const styles = useStyles();
  const [initial] = user.name.toUpperCase();
  return (
    <Card>
      <Row>
        <View aria-hidden style={styles.avatar}>
          <Text variant="title" color="onBrand" maxFontSizeMultiplier={1}>
            {initial}
          </Text>
        </View>
        <Stack gap="xxs" isFlexible>
          <Heading>{user.name}</Heading>
          {Boolean(user.company) && <Text variant="captionStrong">{user.company}</Text>}
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {user.email}
          </Text>
          {user.isPublicSector && <Pill label="Public sector" tone="info" icon="business-outline" />}
        </Stack>
        <IconButton
          icon="create-outline"
          label="Edit profile"
          color="primary"
          onPress={() => navigation.navigate('Profile')}
        />
      </Row>
    </Card>
  );
}

function MenuSection({ section, navigation }) {
  return (
    <Card title={section.title}>
      {section.rows.map(({ screen, value, ...row }) => (
        <MenuRow
          key={screen}
          {...row}
          trailing={value && <Text color="secondary">{value}</Text>}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Card>
  );
}

export function AccountScreen({ navigation }) {
  const styles = useStyles();
  const user = useUser();
  const hasColumns = useLayout().isTablet && Boolean(user);
  const signOutMutation = useSignOutMutation();
  const pricedQuoteCount = useQuotesQuery('priced').data?.length;
  useProfileQuery();

  return (
    <Screen title="Account" isTab isWide={hasColumns}>
      {user ? <ProfileCard user={user} navigation={navigation} /> : <WelcomeCard navigation={navigation} />}
      <Stack style={hasColumns && styles.columns}>
        {buildMenuColumns(user, pricedQuoteCount).map((sections) => (
          <Stack key={sections[0].title} isFlexible={hasColumns}>
            {sections.map((section) => (
              <MenuSection key={section.title} section={section} navigation={navigation} />
            ))}
          </Stack>
        ))}
      </Stack>
      {user && (
        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="outline"
          isBusy={signOutMutation.isPending}
          onPress={() => signOutMutation.mutate()}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  welcome: { alignItems: 'center', paddingVertical: spacing.sm },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  columns: { flexDirection: 'row' },
}));
