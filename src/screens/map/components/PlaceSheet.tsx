import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../../api/schema';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { InsideTabsContext } from '../../../components/layout/InsideTabsContext';
import { DirectionsButton } from '../../../directions/DirectionsButton';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { spacing } from '../../../styles/tokens';
import { PlaceRow } from '../../place/components/PlaceRow';
import { VisitStateToggle } from '../../place/components/VisitStateToggle';
import { MAP_SHEET_PROPS } from './mapSheetProps';

interface Props {
  place: Place;
  onClose(): void;
}

/** The card of the selected pin. The map behind it stays usable. */
export function PlaceSheet({ place, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.md + (useContext(InsideTabsContext) ? 0 : insets.bottom);
  const openDetail = (): void => navigation.navigate('PlaceDetail', { placeId: place.id });
  useBackHandler(onClose, useIsFocused());

  return (
    <BottomSheet {...MAP_SHEET_PROPS} enablePanDownToClose onClose={onClose}>
      <BottomSheetView>
        <View testID="place-sheet" style={[styles.content, { paddingBottom }]}>
          <View>
            <PlaceRow
              place={place}
              detail={place.address}
              hasBadge={false}
              onPress={openDetail}
              actions={
                <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
              }
            />
            {place.note ? (
              <Text color="textMuted" numberOfLines={2}>
                {place.note}
              </Text>
            ) : null}
          </View>
          <VisitStateToggle place={place} />
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={t('place.details')}
              onPress={openDetail}
              style={styles.button}
            />
            <DirectionsButton destination={place} style={styles.button} />
          </View>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
