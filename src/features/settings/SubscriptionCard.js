import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRemainingCount } from '../../components/useRemainingCount';
import { FREE_MONTHLY_LIMITS } from '../../core/billing/quota';
import { getRemainingDayCount, getSubscriptionStatus } from '../../core/billing/subscriptionStatus';
import { useCore } from '../../core/CoreContext';
import { useFormatters } from '../../core/i18n/useFormatters';
import { withOpacity } from '../../ui/colors';
import { Icon } from '../../ui/Icon';
import { FILL, Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ThemeContext, THEMES } from '../../ui/theme';
import { PALETTES, RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const GRADIENT_COLORS = [PALETTES.light.primary, PALETTES.dark.backgroundGradientStart];

/** Returns `[{title, value}]` for the free calls left this month, which is empty with premium. */
function useQuotaRows() {
  const { t } = useTranslation();
  const remainingCounts = {
    analyses: useRemainingCount('analyses'),
    rewrites: useRemainingCount('rewrites'),
    voice: useRemainingCount('voice'),
  };
  return Object.entries(remainingCounts)
    .filter(([, count]) => count !== null)
    .map(([quotaName, count]) => ({
      title: t(`settings.plan.quotas.${quotaName}`),
      value: t('common.counter', { used: count, limit: FREE_MONTHLY_LIMITS[quotaName] }),
    }));
}

/** Shows the plan and opens the paywall. It is blue in both themes, so its content uses the dark theme. */
export function SubscriptionCard() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const subscriptionState = useStore(useCore().subscription.store);
  const quotaRows = useQuotaRows();
  const status = getSubscriptionStatus(subscriptionState);

  function getSubtitle() {
    const { expiresAt } = subscriptionState.entitlement;
    if (!subscriptionState.isPremium) return t('settings.plan.leftThisMonth');
    if (!expiresAt) return t('settings.plan.unlimited');
    if (status === 'active') return t('settings.plan.activeUntil', { date: formatDate(expiresAt) });
    return t('settings.plan.daysLeft', { count: getRemainingDayCount(expiresAt, new Date()) });
  }

  const title = t(`settings.plan.${status}`);
  const subtitle = getSubtitle();
  const label = [title, subtitle, ...quotaRows.map((row) => `${row.title} ${row.value}`)].join(', ');
  return (
    <ThemeContext value={THEMES.dark}>
      <Touchable label={label} onPress={() => navigation.navigate('Paywall')} style={styles.card}>
        <LinearGradient
          colors={GRADIENT_COLORS}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <Inline gap="md">
          <Icon name="crown" size={28} />
          <View style={FILL}>
            <Text weight="bold">{title}</Text>
            <Text variant="label">{subtitle}</Text>
          </View>
          <Icon name="chevronRight" size={20} />
        </Inline>
        {quotaRows.length > 0 && (
          <Inline align="stretch" wraps>
            {quotaRows.map((row) => (
              <View key={row.title} style={styles.quota}>
                <Text weight="bold">{row.value}</Text>
                <Text variant="caption">{row.title}</Text>
              </View>
            ))}
          </Inline>
        )}
      </Touchable>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    overflow: 'hidden',
    backgroundColor: PALETTES.light.primary,
  },
  quota: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: withOpacity(PALETTES.dark.background, 0.28),
  },
});
