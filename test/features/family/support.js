import { act } from '@testing-library/react-native';
import { createSampleMapRecords } from '../../../dev/samples/maps';
import { openTab, renderApp } from '../../support/renderApp';

// The tab navigator updates its state on a 32 ms timer after a switch.
const TAB_SETTLE_DELAY_MS = 80;

/** Jest's font scale is 2, so the tab shows its list view. */
export async function openFamilyTab({ figureCount = 9, snapshotCount = 0, maps, ...options } = {}) {
  const records = { maps: maps ?? createSampleMapRecords({ figureCount, snapshotCount }) };
  const { services } = await renderApp({ records, ...options });
  await openTab('family');
  await act(() => new Promise((resolve) => setTimeout(resolve, TAB_SETTLE_DELAY_MS)));

  const readRecords = (type) =>
    [...services.storage.entries]
      .filter(([key]) => key.startsWith('record:maps:'))
      .map(([, json]) => JSON.parse(json))
      .filter((record) => record.type === type);
  return { services, readRecords };
}
