import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createSampleSessions } from '../../dev/samples/sessions';
import { useSummariesUntil, useSummaryList } from '../../src/components/useSummariesUntil';
import { CoreContext } from '../../src/core/CoreContext';
import { loadTestCore } from '../support/loadTestCore';

jest.useFakeTimers();

const Stack = createStackNavigator();
const SESSION_COUNT = 1000;
const sessions = createSampleSessions(SESSION_COUNT);
const hasTenSummaries = (summaries) => summaries.length >= 10;
const isTimed = ({ kind }) => kind === 'timed';

async function renderInScreen(core, useSource) {
  const navigationRef = createNavigationContainerRef();
  const wrapper = ({ children }) => (
    <CoreContext value={core}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Screen name="List">{() => children}</Stack.Screen>
          <Stack.Screen name="Editor">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </CoreContext>
  );
  const { result } = renderHook(useSource, { wrapper });
  await waitFor(() => expect(result.current.isSettled).toBe(true));
  return { result, navigationRef };
}

const loadSessions = async () => (await loadTestCore({ records: { sessions } })).core;
const useTenSummaries = () => useSummariesUntil('sessions', hasTenSummaries);

test('stops loading once the summaries are sufficient', async () => {
  const core = await loadSessions();
  await renderInScreen(core, useTenSummaries);
  expect(core.records.getSummaryStore('sessions').getState().summaries.length).toBeLessThan(100);
});

test('returns one page although every summary is loaded', async () => {
  const core = await loadSessions();
  await core.records.listSummaries('sessions');
  const { result } = await renderInScreen(core, useTenSummaries);
  expect(result.current.summaries).toHaveLength(50);
});

test('a screen without focus gets a change only when it regains the focus', async () => {
  const core = await loadSessions();
  const { result, navigationRef } = await renderInScreen(core, useTenSummaries);
  await act(async () => navigationRef.navigate('Editor'));
  const { id } = await act(() =>
    core.records.save('sessions', { ...sessions[0], startedAt: new Date(Date.now() + 1000) }),
  );
  expect(result.current.summaries[0].id).not.toBe(id);
  await act(async () => navigationRef.goBack());
  expect(result.current.summaries[0].id).toBe(id);
});

test('loadMore adds at least a page to a filtered list', async () => {
  const { result } = await renderInScreen(await loadSessions(), () => useSummaryList('sessions', isTimed));
  const initialCount = result.current.items.length;
  await act(async () => result.current.loadMore());
  await waitFor(() => expect(result.current.items.length).toBeGreaterThanOrEqual(initialCount + 50));
});
