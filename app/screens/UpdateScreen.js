import { Linking, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useShopQuery } from '../api/shop.js';
import { Button } from '../components/Button.js';
import { Logo } from '../components/Logo.js';
import { Heading, Text } from '../components/Text.js';
import { createStyles } from '../theme/theme.js';

/** Replaces the whole app while its version is below the shop's minimum. */
export function UpdateScreen({ storeUrl }) {
  const styles = useStyles();
  const phone = useShopQuery().data.contact?.phone;
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Logo size={88} />
        <Heading level={1} variant="display" isCentered>
          Time for an update
        </Heading>
        <Text color="secondary" isCentered>
          This version of Hob & Hatch is no longer supported. Your basket and orders will be here after you
          update.
        </Text>
        <Button
          label="Update the app"
          icon="download-outline"
          onPress={() => Linking.openURL(storeUrl)}
          style={styles.button}
        />
        {Boolean(phone) && (
          <Text selectable variant="caption" color="secondary" isCentered>
            {`Can't update? Call us on ${phone}.`}
          </Text>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    maxWidth: 440,
    padding: spacing.xl,
  },
  button: { alignSelf: 'stretch' },
}));
