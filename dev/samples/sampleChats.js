const createMyMessage = (text) => ({ sender: 'me', text });
const createTheirMessage = (text) => ({ sender: 'them', text });

const GASLIGHTING_MESSAGES = [
  createMyMessage('You said you would pick me up at six.'),
  createTheirMessage('I never said that. You always mix things up.'),
  createMyMessage('We agreed on it at breakfast.'),
  createTheirMessage('That conversation never happened.'),
  createTheirMessage('Everyone has noticed how forgetful you are lately.'),
  createMyMessage('Maybe I got it wrong then.'),
  createTheirMessage('You did. Let me keep track of things from now on.'),
];

/** Fictional, model-written chats. Each sample is a list of screenshots. */
export const SAMPLE_CHATS = {
  'Guilt-tripping': [
    {
      title: 'Alex',
      messages: [
        createMyMessage('I am having dinner with my sister on Friday.'),
        createTheirMessage('After everything I have done for you?'),
        createMyMessage('We can do something on Saturday instead.'),
        createTheirMessage('If you really cared, you would stay home.'),
        createTheirMessage('Go then. I will just sit here alone like always.'),
      ],
    },
  ],
  'Gaslighting (2 images)': [
    { title: 'Sam', theme: 'dark', messages: GASLIGHTING_MESSAGES.slice(0, 5) },
    { title: 'Sam', theme: 'dark', messages: GASLIGHTING_MESSAGES.slice(3) },
  ],
  Healthy: [
    {
      title: 'Robin',
      messages: [
        createTheirMessage('I was a bit hurt that you left early yesterday.'),
        createMyMessage('Thanks for telling me. I was exhausted and should have said so.'),
        createTheirMessage('That makes sense. Coffee on Sunday?'),
        createMyMessage('Yes, I would love that.'),
      ],
    },
  ],
  Threat: [
    {
      title: 'Chris',
      theme: 'dark',
      messages: [
        createMyMessage('I need some space. Please stop calling.'),
        createTheirMessage('I know where you are staying.'),
        createTheirMessage('If you leave me, I will hurt you.'),
      ],
    },
  ],
  'No text': [{}],
};
