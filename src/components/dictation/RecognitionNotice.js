import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { PermissionBanner } from '../PermissionBanner';

const DEFAULT_APPEARANCE = { icon: 'microphone', color: 'moderate' };
const DOWNLOAD_APPEARANCE = { icon: 'globe', color: 'primary' };
const APPEARANCES_BY_NOTICE = {
  download_required: DOWNLOAD_APPEARANCE,
  downloading: DOWNLOAD_APPEARANCE,
  download_started: DOWNLOAD_APPEARANCE,
  downloaded: { icon: 'check', color: 'low' },
};

/** Explains the `notice` of `useRecognition`. Renders nothing without one. */
export function RecognitionNotice({ recognition: { notice, downloadModel } }) {
  const { t } = useTranslation();
  if (!notice) return null;
  const bannerProps = {
    ...(APPEARANCES_BY_NOTICE[notice] ?? DEFAULT_APPEARANCE),
    title: t(`dictation.notices.${notice}.title`),
    message: t(`dictation.notices.${notice}.message`),
  };
  if (notice === 'denied') return <PermissionBanner {...bannerProps} />;
  const action = notice === 'download_required' && { label: t('dictation.download'), onPress: downloadModel };
  return <Banner {...bannerProps} action={action} />;
}
