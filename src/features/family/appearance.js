export const LEVEL_STYLES = {
  individual: { icon: 'location', color: 'cyan' },
  transgenerational: { icon: 'family', color: 'primary' },
  greater: { icon: 'globe', color: 'violet' },
};

/** `dashIntervals` tell the chart's lines apart without their colours. */
export const ORDER_STYLES = {
  belonging: { icon: 'heart', color: 'primary' },
  hierarchy: { icon: 'list', color: 'high', dashIntervals: [8, 7] },
  balance: { icon: 'balance', color: 'low', dashIntervals: [0.5, 6] },
};
