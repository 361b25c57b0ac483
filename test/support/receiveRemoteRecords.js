import { act } from '@testing-library/react-native';
import * as repositoryModule from '../../src/core/records/createRecordRepository';

const createRepositorySpy = jest.spyOn(repositoryModule, 'createRecordRepository');

/** Stores `remoteRecords` in the rendered app's repository, as sync does with newer versions. */
export function receiveRemoteRecords(collection, remoteRecords) {
  const { replication } = createRepositorySpy.mock.results.at(-1).value;
  const updatedAt = new Date(Date.now() + 60_000).toISOString();
  return act(() =>
    replication.applyRemote(
      collection,
      remoteRecords.map((record) => ({ ...record, updatedAt })),
    ),
  );
}
