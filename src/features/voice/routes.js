export const voiceRoutes = [
  { name: 'Voice', getComponent: () => require('./VoiceScreen').VoiceScreen, isModal: true },
];
