import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../../../core/CoreContext';
import { useToast } from '../../../ui/Toast';
import { getDropPosition } from '../model/canvasLayout';
import { moveFigures } from '../model/mapRecords';
import { planDrop } from '../model/placement';

/** Returns `dropFigure(id, left, top)`, which stores a drop on `layout` or says why it was not stored. */
export function useFigureDrop(figures, layout) {
  const { t } = useTranslation();
  const { records, services } = useCore();
  const showToast = useToast();
  return useCallback(
    async (id, left, top) => {
      const position = getDropPosition(layout, left, top);
      if (!position) {
        showToast({ icon: 'alert', message: t('family.limits.generation') });
        return;
      }
      services.haptics.play('light');
      try {
        await moveFigures(records, planDrop(figures, id, position));
      } catch {
        showToast({ icon: 'alert', message: t('family.canvas.moveFailed') });
      }
    },
    [figures, layout, records, services, showToast, t],
  );
}
