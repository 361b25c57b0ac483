import { act, render } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { TextField } from '../../src/components/TextField';
import { CoreContext } from '../../src/core/CoreContext';
import { ToastProvider } from '../../src/ui/Toast';
import { loadTestCore } from '../support/loadTestCore';

function StatefulField({ initialValue = '', ...props }) {
  const [value, setValue] = useState(initialValue);
  return <TextField label="Note" multiline maxLength={50} value={value} onChangeText={setValue} {...props} />;
}

/** Renders one field for each entry of `propsList`, without a navigation context, as in a sheet. */
export async function renderTextFields(propsList = [{}], coreOptions) {
  const { core, services } = await loadTestCore(coreOptions);
  render(
    <CoreContext value={core}>
      <I18nextProvider i18n={core.i18n}>
        <ToastProvider>
          {propsList.map((props, index) => (
            <StatefulField key={index} {...props} />
          ))}
        </ToastProvider>
      </I18nextProvider>
    </CoreContext>,
  );
  await act(async () => {});
  return { core, services };
}
