import { useSetting } from '../../core/settings/useSetting';
import { loadQuestionBank } from '../../locales/loadQuestionBank';

export function useQuestionBank(area) {
  return loadQuestionBank(useSetting('language'), area);
}
