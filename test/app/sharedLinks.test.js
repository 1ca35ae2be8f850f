import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { createLinking } from '../../app/navigation/linking.js';

// The scheme comes from the native build's manifest.
jest.mock('expo-linking', () => ({ createURL: (path) => `hobandhatch://${path}` }));

const SHOP_URL = 'https://shop.example';
const Stack = createNativeStackNavigator();

function RouteText({ route: { name, params } }) {
  return <Text>{`${name} ${params?.productId ?? params?.shareCode}`}</Text>;
}

function startApp(initialUrl) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  return renderAsync(
    <NavigationContainer linking={createLinking(SHOP_URL)}>
      <Stack.Navigator>
        {['Tabs', 'Product', 'SharedConfiguration'].map((name) => (
          <Stack.Screen key={name} name={name} component={RouteText} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

describe.each([
  [`${SHOP_URL}/p/range`, 'Product range'],
  [`${SHOP_URL}/c/0a1b`, 'SharedConfiguration 0a1b'],
  ['hobandhatch://c/0a1b', 'SharedConfiguration 0a1b'],
])('the link %s', (url, expectedRoute) => {
  test('opens its item when it starts the app', async () => {
    await startApp(url);
    expect(screen.getByText(expectedRoute)).toBeOnTheScreen();
  });

  test('opens its item in the running app', async () => {
    await startApp(null);
    const [, receiveLink] = Linking.addEventListener.mock.lastCall;
    act(() => receiveLink({ url }));
    expect(screen.getByText(expectedRoute)).toBeOnTheScreen();
  });
});
