import { act } from '@testing-library/react-native';
import { createDeferred } from './createDeferred';

export const emitTranscript = (services, transcript) =>
  act(async () => services.speechRecognition.emitTranscript(transcript));

/** Keeps the next permission request pending. Returns `resolvePermission(result)`. */
export function deferPermission({ speechRecognition }) {
  const permission = createDeferred();
  jest.spyOn(speechRecognition, 'requestPermission').mockReturnValueOnce(permission.promise);
  return (result) => act(async () => permission.resolve(result));
}
