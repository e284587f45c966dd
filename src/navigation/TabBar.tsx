import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWaitingSources } from '../api/sources/sourceQueries';
import { Icon, type IconName } from '../components/common/Icon';
import { TabList } from '../components/common/TabList';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { useOpenAddSource } from '../screens/addSource/hooks/useOpenAddSource';
import { useStyles, useTheme, type Theme } from '../styles/theme';
import type { TabName } from './tabParams';

const TAB_ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  Map: { active: 'map', inactive: 'map-outline' },
  Lists: { active: 'albums', inactive: 'albums-outline' },
  Inbox: { active: 'file-tray', inactive: 'file-tray-outline' },
  Trips: { active: 'airplane', inactive: 'airplane-outline' },
};
const MAX_BADGE_COUNT = 99;
/** Five slots share 320 pt, so the labels cannot follow the font scale all the way. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface Props {
  activeTab: TabName;
  onSelectTab(tab: TabName): void;
}

export function TabBar({ activeTab, onSelectTab }: Props): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const openAddSource = useOpenAddSource();
  const waitingCount = useWaitingSources().length;

  const renderTab = (tab: TabName, badgeCount = 0): ReactElement => {
    const isActive = tab === activeTab;
    const color = isActive ? 'text' : 'textMuted';
    const label = t(`common.tabs.${tab}`);
    return (
      <Touchable
        role="tab"
        aria-selected={isActive}
        accessibilityLabel={badgeCount > 0 ? t('inbox.tabLabel', { count: badgeCount }) : label}
        onPress={() => onSelectTab(tab)}
        style={styles.tab}
      >
        <View>
          <Icon name={TAB_ICONS[tab][isActive ? 'active' : 'inactive']} size={24} color={color} />
          {badgeCount > 0 && (
            <View style={styles.badge}>
              <Text variant="tab" color="onAccent" allowFontScaling={false} numberOfLines={1}>
                {Math.min(badgeCount, MAX_BADGE_COUNT)}
              </Text>
            </View>
          )}
        </View>
        <Text variant="tab" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {label}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.xs) }]}>
      <TabList style={styles.tabPair}>
        {renderTab('Map')}
        {renderTab('Lists')}
      </TabList>
      <View style={styles.tab}>
        <Touchable
          accessibilityLabel={t('addSource.title')}
          onPress={openAddSource}
          style={styles.addButton}
        >
          <Icon name="add" size={28} color="onAccent" />
        </Touchable>
      </View>
      <TabList style={styles.tabPair}>
        {renderTab('Inbox', waitingCount)}
        {renderTab('Trips')}
      </TabList>
    </View>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.background,
    },
    tabPair: { flex: 2, flexDirection: 'row' },
    tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
    addButton: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
    badge: {
      position: 'absolute',
      top: -4,
      right: -12,
      minWidth: 18,
      height: 18,
      paddingHorizontal: 4,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
  });
