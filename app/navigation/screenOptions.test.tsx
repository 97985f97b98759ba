import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { getScreenOptions } from './screenOptions';

const Stack = createStackNavigator();

test('getScreenOptions keeps the previous screen laid out when motion is reduced', async () => {
  await render(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Detail' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false, ...getScreenOptions(false, true) }}>
        <Stack.Screen name="List" component={View} />
        <Stack.Screen name="Detail" component={View} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

  expect(JSON.stringify(screen.toJSON())).not.toContain('"display":"none"');
});
