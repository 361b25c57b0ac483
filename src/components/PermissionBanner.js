import { useTranslation } from 'react-i18next';
import { useServices } from '../core/CoreContext';
import { Banner } from '../ui/Banner';

/** Explains a denied permission and links to the system's settings. */
export function PermissionBanner({ icon, title, message }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  return (
    <Banner
      icon={icon}
      color="moderate"
      title={title}
      message={message}
      action={{ label: t('common.openSystemSettings'), onPress: () => linking.openSystemSettings() }}
    />
  );
}
