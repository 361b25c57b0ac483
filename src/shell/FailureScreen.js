import { Component, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createI18n } from '../core/i18n/createI18n';
import { chooseLanguage } from '../core/i18n/languages';
import { Background } from '../ui/Background';
import { EmptyState } from '../ui/EmptyState';
import { CONTENT_COLUMN } from '../ui/tokens';

/** `failure` is `launch`, `deletion` or `crash`. */
function FailureScreen({ failure, onRetry }) {
  const { t } = useTranslation();
  return (
    <Background>
      <ScrollView contentContainerStyle={[CONTENT_COLUMN, { flexGrow: 1 }]}>
        <EmptyState
          icon="alert"
          color="moderate"
          title={t(`common.failures.${failure}.title`)}
          message={t(`common.failures.${failure}.message`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ScrollView>
    </Background>
  );
}

/** Uses the system's language, since the settings could not be loaded. */
export function LaunchFailureScreen({ failedStep, services, onRetry }) {
  const [i18n] = useState(() => createI18n(chooseLanguage(services.localization.getLanguageCodes())));
  return (
    <I18nextProvider i18n={i18n}>
      <FailureScreen failure={failedStep} onRetry={onRetry} />
    </I18nextProvider>
  );
}

/** Replaces a crashed screen with a retry. The error is reported nowhere, as it can hold the user's text. */
export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <FailureScreen failure="crash" onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
