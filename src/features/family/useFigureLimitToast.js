import { useTranslation } from 'react-i18next';
import { useToast } from '../../ui/Toast';
import { MAX_FIGURE_COUNT } from './model/constants';

/** Returns `showFigureLimit()`, which says that the map is full. */
export function useFigureLimitToast() {
  const { t } = useTranslation();
  const showToast = useToast();
  return () => showToast({ icon: 'alert', message: t('family.limits.figures', { limit: MAX_FIGURE_COUNT }) });
}
