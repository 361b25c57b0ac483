import { InfoRows } from '../../components/InfoRows';

const BENEFITS = [
  { name: 'ai', icon: 'sparkles', color: 'primary' },
  { name: 'tests', icon: 'tests', color: 'violet' },
  { name: 'tools', icon: 'leaf', color: 'low' },
  { name: 'family', icon: 'family', color: 'moderate' },
  { name: 'sync', icon: 'cloud', color: 'cyan' },
];

export function Benefits() {
  return <InfoRows keyPrefix="paywall.benefits" points={BENEFITS} />;
}
