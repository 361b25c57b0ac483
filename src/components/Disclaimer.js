import { InfoRows } from './InfoRows';

const POINTS = [
  { name: 'reflection', icon: 'leaf', color: 'low' },
  { name: 'mistakes', icon: 'sparkles', color: 'violet' },
  { name: 'family', icon: 'family', color: 'primary' },
  { name: 'emergency', icon: 'call', color: 'danger' },
];

/** What Evensay is not. */
export function Disclaimer() {
  return <InfoRows keyPrefix="common.disclaimer" points={POINTS} />;
}
