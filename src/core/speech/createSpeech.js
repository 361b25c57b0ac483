export function createSpeech() {
  return {};
}
