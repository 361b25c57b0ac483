import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';

const NOTICES_BY_ERROR_CODE = {
  offline: { name: 'offline', icon: 'offline', canRetry: true },
  rate_limited: { name: 'rateLimited', icon: 'timer', canRetry: true },
  daily_limit_reached: { name: 'dailyLimit', icon: 'timer' },
  ai_refused: { name: 'refused', icon: 'info' },
  invalid_request: { name: 'invalid', icon: 'alert' },
  body_too_large: { name: 'invalid', icon: 'alert' },
};
const DEFAULT_NOTICE = { name: 'failed', icon: 'alert', canRetry: true };

/** Explains the `errorCode` of `useAiRequest`. Renders nothing without one. */
export function AiErrorBanner({ errorCode, onRetry }) {
  const { t } = useTranslation();
  if (!errorCode) return null;
  const { name, icon, canRetry } = NOTICES_BY_ERROR_CODE[errorCode] ?? DEFAULT_NOTICE;
  return (
    <Banner
      icon={icon}
      color="moderate"
      title={t(`ai.errors.${name}.title`)}
      message={t(`ai.errors.${name}.message`)}
      action={canRetry && onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
