import { createChatImage } from '../samples/createChatImage';
import { SAMPLE_CHATS } from '../samples/sampleChats';
import { createBooleanControl } from './createCommonControls';

function createPermissionControl(title, service, options = ['granted', 'denied']) {
  return { title, options, selectOption: service.setPermission, getSelectedOption: () => service.permission };
}

/** @returns {import('./createCommonControls').Control[]} The controls of the browser's fake device. */
export function createBrowserControls(services) {
  const { authentication, imagePicker, network, notifications, speechRecognition } = services;
  return [
    {
      title: 'Sample chat for the next screenshot pick',
      options: Object.keys(SAMPLE_CHATS),
      selectOption(name) {
        imagePicker.setNextResult({ status: 'picked', images: SAMPLE_CHATS[name].map(createChatImage) });
      },
    },
    createBooleanControl({
      title: 'Network',
      options: ['online', 'offline'],
      getValue: network.isOnline,
      setValue: network.setOnline,
    }),
    createPermissionControl('Photo permission', imagePicker),
    createPermissionControl('Microphone permission', speechRecognition),
    createPermissionControl('Notification permission', notifications, ['undetermined', 'granted', 'denied']),
    {
      title: 'Speech recognition',
      options: ['available', 'download_required', 'unsupported_language', 'unsupported_device'],
      selectOption: speechRecognition.setAvailability,
      getSelectedOption: () => speechRecognition.availability,
    },
    {
      title: 'Authentication',
      options: ['success', 'cancelled', 'failed'],
      selectOption: authentication.setDefaultResult,
      getSelectedOption: () => authentication.defaultResult,
    },
    createBooleanControl({
      title: 'Device passcode',
      options: ['set', 'none'],
      getValue: authentication.hasPasscode,
      setValue: authentication.setHasPasscode,
    }),
  ];
}
