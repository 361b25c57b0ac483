import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createRecordRepository } from '../../src/core/records/createRecordRepository';

/**
 * Returns fake services whose storage holds an onboarded user with consent and premium.
 * `records` is `{collection: [fields]}`.
 */
export async function createTestServices({ settings, records = {}, isPremium = true, overrides } = {}) {
  const services = createFakeServices(overrides);
  const storedSettings = {
    language: 'en',
    isOnboarded: true,
    disclaimerAck: true,
    aiConsent: true,
    ...settings,
  };
  await services.storage.multiSet([
    ['schemaVersion', '1'],
    ['settings', JSON.stringify(storedSettings)],
  ]);
  if (isPremium) await services.billing.grantSubscription();
  const repository = createRecordRepository(services);
  for (const [collection, fieldsList] of Object.entries(records))
    await repository.saveMany(collection, fieldsList);
  // Waits for the index compaction that a large save queues.
  await repository.getMany('reports', []);
  return services;
}
