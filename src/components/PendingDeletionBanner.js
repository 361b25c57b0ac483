export function PendingDeletionBanner() {
  return null;
}
