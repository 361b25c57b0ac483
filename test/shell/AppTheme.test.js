import { render } from '@testing-library/react-native';
import { createFakeSystemUi } from '../../dev/fakes/system';
import { AppTheme } from '../../src/shell/AppTheme';

test('native controls follow the theme preference', () => {
  const services = { systemUi: createFakeSystemUi() };
  const { rerender } = render(<AppTheme preference="dark" services={services} />);
  expect(services.systemUi.colorScheme).toBe('dark');

  rerender(<AppTheme preference="system" services={services} />);
  expect(services.systemUi.colorScheme).toBe('system');
});
