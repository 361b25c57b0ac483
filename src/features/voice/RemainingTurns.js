import { useTranslation } from 'react-i18next';
import { useRemainingCount } from '../../components/useRemainingCount';
import { Footnote } from '../../ui/Footnote';

/** Renders nothing with premium. */
export function RemainingTurns() {
  const { t } = useTranslation();
  const count = useRemainingCount('voice');
  return count !== null && <Footnote>{t('ai.freeLeft', { count })}</Footnote>;
}
