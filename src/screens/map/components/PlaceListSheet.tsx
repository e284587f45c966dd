import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { getDistance } from 'geolib';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../api/schema';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useFormatters } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { sortByDistance } from '../../../places/placeGeometry';
import type { Coordinates } from '../../../services/map';
import { useStyles, type Theme } from '../../../styles/theme';
import { PlaceRow } from '../../place/components/PlaceRow';
import { MAP_SHEET_PROPS } from './mapSheetProps';

const EXPANDED_INDEX = 1;

export type SortOrder = 'nearest' | 'newest';

interface Props {
  title: string;
  /** Newest first. */
  places: Place[];
  /** Without it, "nearest" is measured from `mapCenter` and no distance is shown. */
  userPosition: Coordinates | null;
  mapCenter: Coordinates;
  emptyState: ReactElement;
  collapsedHeight: number;
  topInset: number;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
  sortOrder: SortOrder;
  onSortOrderChange(sortOrder: SortOrder): void;
}

export function PlaceListSheet(props: Props): ReactElement {
  const {
    title,
    places,
    userPosition,
    mapCenter,
    collapsedHeight,
    isExpanded,
    onExpandedChange,
    sortOrder,
  } = props;
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const navigation = useAppNavigation();
  const styles = useStyles(createStyles);
  useBackHandler(() => onExpandedChange(false), useIsFocused() && isExpanded);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  const origin = userPosition ?? mapCenter;
  const sortedPlaces = useMemo(
    () => (sortOrder === 'nearest' ? sortByDistance(places, origin) : places),
    [origin, places, sortOrder],
  );
  const sortLabel = t(`map.sortOrders.${sortOrder}`);

  return (
    <BottomSheet
      {...MAP_SHEET_PROPS}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      topInset={props.topInset}
      index={isExpanded ? EXPANDED_INDEX : 0}
      onChange={index => onExpandedChange(index === EXPANDED_INDEX)}
    >
      <View style={styles.header}>
        <Touchable
          accessibilityLabel={title}
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
          style={[styles.control, styles.title]}
        >
          <Text variant="section" numberOfLines={1}>
            {title}
          </Text>
        </Touchable>
        {places.length > 1 && (
          <Touchable
            accessibilityLabel={t('map.sortLabel', { order: sortLabel })}
            onPress={() => props.onSortOrderChange(sortOrder === 'nearest' ? 'newest' : 'nearest')}
            style={styles.control}
          >
            <Text variant="secondary" color="textMuted">
              {sortLabel}
            </Text>
            <Icon name="swap-vertical" size={15} color="textMuted" />
          </Touchable>
        )}
      </View>
      <BottomSheetFlatList
        data={sortedPlaces}
        keyExtractor={place => place.id}
        renderItem={({ item: place }) => (
          <PlaceRow
            place={place}
            detail={userPosition && formatDistance(getDistance(userPosition, place))}
            onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
          />
        )}
        ListEmptyComponent={props.emptyState}
        // The rows change after every pan, so few are kept mounted.
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.rows}
      />
    </BottomSheet>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    header: {
      marginTop: -spacing.xs,
      paddingHorizontal: spacing.lg,
      flexDirection: 'row',
      gap: spacing.md,
    },
    control: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
    },
    title: { flex: 1 },
    rows: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  });
