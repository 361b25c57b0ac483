/**
 * The device capabilities that an entry point hands to `<App services={services} />`.
 * `src/services/` implements them for phones and `dev/fakes/` for browsers and tests.
 * Every `subscribe` returns its unsubscribe function.
 *
 * @typedef {object} Services
 * @property {{apiUrl: string, aiProviderName: string}} config
 * @property {KeyValueStorage} storage
 * @property {SecureStorage} secureStorage
 * @property {{clear(): Promise<void>}} fileCache Deletes the files in the app's cache directory.
 * @property {{isOnline(): Promise<boolean>, subscribe(listener: (isOnline: boolean) => void): () => void}} network
 * @property {{getState(): AppState, subscribe(listener: (state: AppState) => void): () => void}} appState
 * @property {{getLanguageCodes(): string[], getRegionCode(): string | null}} localization
 * @property {{hideSplashScreen(): void, setColorScheme(preference: 'system' | 'light' | 'dark'): void, setBackgroundColor(color: string): void}} systemUi
 * @property {ImagePicker} imagePicker
 * @property {{recognizeText(image: PickedImage): Promise<Screenshot>}} ocr `blocks` is empty without text.
 * @property {{copyText(text: string): Promise<void>}} clipboard
 * @property {{shareText(text: string): Promise<void>}} share
 * @property {{sharePdf(document: {html: string, fileName: string}): Promise<void>}} pdf Leaves no file.
 * @property {{play(cue: 'selection' | 'light' | 'medium' | 'success'): void}} haptics
 * @property {{acquire(): () => void}} keepAwake `acquire` returns the release function.
 * @property {Linking} linking
 * @property {Authentication} authentication
 * @property {{setEnabled(isEnabled: boolean): Promise<void>}} screenPrivacy Blanks the app switcher preview.
 * @property {Notifications} notifications
 * @property {{Component: import('react').ComponentType<DatePickerProps>}} datePicker
 * @property {SpeechRecognition} speechRecognition
 * @property {SpeechSynthesis} speechSynthesis
 * @property {Billing} billing
 */

/** @typedef {'active' | 'inactive' | 'background'} AppState */
/** @typedef {'en' | 'es' | 'pt' | 'fr' | 'de' | 'it' | 'pl'} Language */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(keys: string[]) => Promise<[string, string | null][]>} multiGet
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(entries: [string, string][]) => Promise<void>} multiSet
 * @property {(keys: string[]) => Promise<void>} multiRemove
 * @property {() => Promise<string[]>} getAllKeys
 */

/**
 * @typedef {object} SecureStorage Keys match /^[\w.-]+$/ and values stay under 2 KB.
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/** @typedef {{uri: string, width: number, height: number}} PickedImage */
/** @typedef {{left: number, top: number, width: number, height: number}} Frame */
/** @typedef {{text: string, frame?: Frame, lines: {text: string, frame?: Frame}[]}} TextBlock */
/** @typedef {{width: number, height: number, blocks: TextBlock[]}} Screenshot */

/**
 * @typedef {object} ImagePicker
 * @property {(options: {limit: number}) => Promise<{status: 'picked' | 'cancelled' | 'denied', images: PickedImage[]}>} pickImages
 * @property {(images: PickedImage[]) => Promise<void>} deleteImages Deletes the picker's cached copies.
 */

/**
 * @typedef {object} Linking
 * @property {() => Promise<void>} openSystemSettings
 * @property {(url: string) => Promise<void>} openUrl Rejects when no app handles `url`.
 * @property {() => Promise<string | null>} getInitialUrl
 * @property {(listener: (url: string) => void) => () => void} subscribe
 */

/**
 * @typedef {object} Authentication Biometrics with the device passcode as fallback.
 * @property {() => Promise<boolean>} hasPasscode
 * @property {(options: {promptMessage: string, cancelLabel: string}) => Promise<'success' | 'cancelled' | 'failed' | 'no_passcode'>} authenticate
 */

/**
 * @typedef {object} Notifications Local notifications. A tap delivers the notification's `url`.
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermission
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 * @property {(notification: {id: string, date: Date, title: string, body: string, channelName: string, url: string}) => Promise<void>} schedule Replaces a notification with the same `id`.
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<void>} cancelAll Removes scheduled and delivered notifications.
 * @property {() => Promise<string | null>} getInitialUrl The `url` of the notification that launched the app, once.
 * @property {(listener: (url: string) => void) => () => void} subscribe
 */

/**
 * Props of a control that shows `value` and lets the user choose another date.
 * @typedef {object} DatePickerProps
 * @property {Date} value
 * @property {Date} [minimumDate]
 * @property {Date} [maximumDate]
 * @property {(date: Date) => void} onChange
 * @property {string} accessibilityLabel
 * @property {Language} language
 * @property {'light' | 'dark'} colorScheme
 * @property {string} accentColor
 * @property {(openPicker: () => void) => import('react').ReactNode} renderTrigger Rendered where the picker is a dialog.
 */

/**
 * @typedef {object} SpeechRecognition On-device recognition only.
 * @property {(language: Language) => Promise<'available' | 'download_required' | 'unsupported_language' | 'unsupported_device'>} getAvailability
 * @property {(language: Language) => Promise<'downloaded' | 'started' | 'cancelled'>} downloadModel
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 * @property {(options: RecognitionOptions) => {stop(): void, abort(): void}} start `stop` delivers the last transcript before `onEnd`; after `abort` no callback runs.
 *
 * @typedef {object} RecognitionOptions
 * @property {Language} language
 * @property {(transcript: string) => void} onTranscript Everything recognised since `start`.
 * @property {(level: number) => void} onVolume `level` is between 0 and 1.
 * @property {(error: null | 'denied' | 'unavailable' | 'failed') => void} onEnd Runs once. Silence is not an error.
 */

/**
 * @typedef {object} SpeechSynthesis
 * @property {(text: string, options: {language: Language}) => Promise<void>} speak Resolves when finished or stopped.
 * @property {() => void} stop
 */

/**
 * @typedef {{active: boolean, productId: string, expiresAt: string | null, inTrial: boolean}} Entitlement
 *
 * @typedef {object} Billing Keeps its own state in `storage` under the key `billing`.
 * @property {() => Promise<Entitlement>} getEntitlement `expiresAt` is null until a trial or subscription has started.
 * @property {(planId: string) => Promise<Entitlement>} purchase Rejects with an error whose `code` is `cancelled`, `unavailable` or `failed`.
 * @property {() => Promise<Entitlement>} restore
 * @property {(listener: (entitlement: Entitlement) => void) => () => void} onChange
 */
