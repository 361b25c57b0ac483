import { SECURE_KEYS } from '../storage/secureKeys';

export const forgetSyncCodes = (secureStorage) => secureStorage.removeItem(SECURE_KEYS.syncCredentials);
export const queueCloudDeletion = forgetSyncCodes;
