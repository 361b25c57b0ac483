import { act } from '@testing-library/react-native';

/** Runs the zero-delay timers from which React Query and the stack navigator update their state. */
export const flushTimers = () => act(() => new Promise((resolve) => setTimeout(resolve, 0)));
