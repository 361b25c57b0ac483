export default {
  dateWords: [
    'today yesterday monday tuesday wednesday thursday friday saturday sunday mon tue wed thu fri sat',
    'sun january february march april may june july august september october november december jan feb',
    'mar apr jun jul aug sep sept oct nov dec',
  ],
  statusWords: [
    'read delivered seen sent sending edited forwarded now just ago min mins minute minutes hour hours',
    'hr sms mms rcs unread new messages reply replies',
  ],
  timePrepositions: ['at by until till before after around from to since about for is was'],
  shortReplies: [
    'ok k no hi yo ya ty np so oh ha hm yes okay hey fine sorry please stop why what listen look well',
    'hello thanks',
  ],
  presence: [
    'online',
    'active (?:now|today|yesterday|\\d.*)',
    'last seen.*',
    'typing',
    '\\d+ (?:members|participants).*',
    'tap (?:here )?for .*info',
  ],
  placeholders: [
    'i?message',
    'text message(?: sms| rcs)?',
    '(?:type|write|send|enter) (?:a |your )?(?:\\w+ )?message',
    '(?:signal|rcs|sms|chat|new) message',
    'aa',
  ],
  notices: [
    'end to end',
    '(?:left|joined|created) (?:the|this) group',
    'added (?:by|you)',
    'changed (?:by|the group|the subject)',
    'disappearing messages',
    'security code',
    'missed (?:voice |video )?call',
  ],
};
