import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '@/testing/renderApp';
import { createTestServices } from '@/testing/testServices';

it('selects Long after subscribing', async () => {
  await renderApp(await createTestServices());
  await pressControl('radio', /^Long/);

  await pressButton('Subscribe');

  expect(await screen.findByRole('radio', { name: /^Long/ })).toBeChecked();
});
