import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Background, BottomFade, TopFade } from '../ui/Background';
import { BannerMaxHeightContext } from '../ui/Banner';
import { Header } from '../ui/Header';
import { Column } from '../ui/Stack';
import { CONTENT_COLUMN, GUTTER, HEADER_PILL_SIZE, SPACING, TAB_BAR_HEIGHT } from '../ui/tokens';
import { useGoBack } from './useGoBack';

const HEADER_TOP_PADDING = SPACING.sm;
const HEADER_BOTTOM_PADDING = SPACING.lg;
const FOOTER_TOP_PADDING = SPACING.lg;
const ESTIMATED_FOOTER_HEIGHT = 52;
const MAX_FOOTER_BANNER_FRACTION = 0.25;

/** The distance from the screen's bottom edge to the tab bar or a footer. */
export function useBottomMargin() {
  return Math.max(useSafeAreaInsets().bottom, GUTTER);
}

/**
 * The background, floating header and floating `footer` of every screen.
 *
 * `children({paddingTop, paddingBottom, footerHeight})` returns the content, which lies under both.
 * `leading` is `back`, `close` or `none`, and goes back unless `onLeadingPress` is given. A tab has no
 * leading pill, and its `actions` end with the microphone.
 */
export function ScreenFrame({
  title,
  titleAction,
  leading = 'back',
  onLeadingPress,
  actions = [],
  footer,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const goBack = useGoBack();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const maxBannerHeight = useWindowDimensions().height * MAX_FOOTER_BANNER_FRACTION;
  const [headerHeight, setHeaderHeight] = useState(HEADER_PILL_SIZE);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(ESTIMATED_FOOTER_HEIGHT);

  const leadingAction = !isTab &&
    leading !== 'none' && {
      icon: leading,
      label: t(`common.${leading}`),
      onPress: onLeadingPress ?? goBack,
    };
  const voiceAction = isTab && {
    icon: 'microphone',
    color: 'primary',
    label: t('common.openVoiceChat'),
    onPress: () => navigation.navigate('Voice'),
  };

  const paddingTop = insets.top + HEADER_TOP_PADDING + headerHeight + HEADER_BOTTOM_PADDING;
  const tabBarSpace = isTab ? TAB_BAR_HEIGHT + (footer ? SPACING.md : 0) : 0;
  const footerBottom = bottomMargin + tabBarSpace;
  const footerHeight = FOOTER_TOP_PADDING + (footer ? measuredFooterHeight : 0);

  return (
    <Background>
      <View style={[styles.header, { paddingTop: insets.top + HEADER_TOP_PADDING }]}>
        <TopFade height={paddingTop} />
        <View style={styles.column} onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
          <Header
            title={title}
            titleAction={titleAction}
            leadingAction={leadingAction}
            actions={[...actions, voiceAction].filter(Boolean)}
          />
        </View>
      </View>
      {children({ paddingTop, paddingBottom: footerBottom + footerHeight, footerHeight })}
      {(isTab || Boolean(footer)) && (
        <KeyboardStickyView
          enabled={Boolean(footer)}
          offset={{ opened: footerBottom - SPACING.sm }}
          style={[styles.footer, { paddingBottom: footerBottom }]}
        >
          <BottomFade fadeHeight={FOOTER_TOP_PADDING} opacity={footer ? 1 : 0.9} />
          {Boolean(footer) && (
            <Column
              gap="sm"
              style={styles.column}
              onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            >
              <BannerMaxHeightContext value={maxBannerHeight}>{footer}</BannerMaxHeightContext>
            </Column>
          )}
        </KeyboardStickyView>
      )}
    </Background>
  );
}

const floating = { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' };

const styles = StyleSheet.create({
  header: { ...floating, top: 0, paddingBottom: HEADER_BOTTOM_PADDING },
  footer: { ...floating, bottom: 0, paddingTop: FOOTER_TOP_PADDING },
  column: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER },
});
