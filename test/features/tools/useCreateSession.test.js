import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { renderHook } from '@testing-library/react-native';
import { CoreContext } from '../../../src/core/CoreContext';
import { useCreateSession } from '../../../src/features/tools/useCreateSession';
import { loadTestCore } from '../../support/loadTestCore';

const Stack = createStackNavigator();

test.each([
  [{ linkedAttemptId: 'attempt1' }, 'attempt1'],
  [undefined, null],
])('the route parameters %j give the linkedAttemptId %s', async (params, linkedAttemptId) => {
  const { core } = await loadTestCore();
  const wrapper = ({ children }) => (
    <CoreContext value={core}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Screen name="Breathing" initialParams={params}>
            {() => children}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </CoreContext>
  );
  const { result } = renderHook(() => useCreateSession('breathing'), { wrapper });
  expect(await result.current({})).toMatchObject({ kind: 'breathing', linkedAttemptId });
});
