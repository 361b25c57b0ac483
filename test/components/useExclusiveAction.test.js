import { renderHook } from '@testing-library/react-native';
import { useExclusiveAction } from '../../src/components/useExclusiveAction';
import { createDeferred } from '../support/createDeferred';

test('ignores a call while an action is pending', async () => {
  const runExclusively = renderHook(useExclusiveAction).result.current;
  const deferred = createDeferred();
  const action = jest.fn(() => deferred.promise);

  const results = Promise.all([runExclusively(action), runExclusively(action)]);
  deferred.resolve('saved');

  expect(await results).toEqual(['saved', undefined]);
  expect(action).toHaveBeenCalledTimes(1);
});

test('accepts the next call after an action has failed', async () => {
  const runExclusively = renderHook(useExclusiveAction).result.current;

  await expect(runExclusively(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  expect(await runExclusively(() => 'saved')).toBe('saved');
});
