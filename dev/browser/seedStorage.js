import { createRecordRepository } from '../../src/core/records/createRecordRepository';

/** Writes the state that an end-to-end test starts from. */
export async function seedStorage(services, { settings, records, secureEntries, isPremium }) {
  const { storage, secureStorage, billing } = services;
  await storage.multiSet([
    ['schemaVersion', '1'],
    ['settings', JSON.stringify(settings)],
  ]);

  const repository = createRecordRepository({ storage });
  for (const [collection, collectionRecords] of Object.entries(records)) {
    await repository.saveMany(collection, collectionRecords);
  }
  for (const [key, value] of Object.entries(secureEntries)) {
    await secureStorage.setItem(key, value);
  }
  if (isPremium) await billing.grantSubscription();
}
