import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import type { Place } from '../../api/schema';
import { MapSnippet } from '../../components/common/MapSnippet';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Screen } from '../../components/layout/Screen';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { DirectionsButton } from '../../directions/DirectionsButton';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { buildPlaceMarker, formatCuisine, joinDetails } from '../../places/describePlace';
import { useStyles, type Theme } from '../../styles/theme';
import { ReviewNextButton } from '../review/components/ReviewNextButton';
import { formatVenueAddress } from '../venueSearch/venueChoice';
import { ListMembership } from './components/ListMembership';
import { NoteField } from './components/NoteField';
import { PlaceLoader } from './components/PlaceLoader';
import { PlaceToolbar } from './components/PlaceToolbar';
import { SourceCard } from './components/SourceCard';
import { VenueFacts } from './components/VenueFacts';
import { VisitStateToggle } from './components/VisitStateToggle';
import { useNoteForm } from './hooks/useNoteForm';

/** A longer name would take more than two lines in the title style. */
const MAX_TITLE_LENGTH = 34;
const MAP_HEIGHT = 278;
/** The scroll offset at which the details reach the toolbar. */
const DETAILS_SCROLL_OFFSET = 130;

export function PlaceDetailScreen({
  route,
}: StaticScreenProps<{ placeId: string; isJustSaved?: boolean }>): ReactElement {
  const { placeId, isJustSaved } = route.params;
  return (
    <PlaceLoader placeId={placeId}>
      {place => <PlaceDetail key={place.id} place={place} isJustSaved={isJustSaved} />}
    </PlaceLoader>
  );
}

function PlaceDetail({
  place,
  isJustSaved,
}: {
  place: Place;
  isJustSaved?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const enqueueUndoableWrite = useUndoableWrite();
  const noteForm = useNoteForm(place);
  const scrollRef = useRef<ScrollView>(null);
  const [noteOffset, setNoteOffset] = useState(0);
  const [isMapHidden, setIsMapHidden] = useState(false);
  const [firstSource, ...otherSources] = place.sources;

  // iOS does not scroll a multiline input above the keyboard by itself.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (navigation.isFocused())
        scrollRef.current?.scrollTo({ y: DETAILS_SCROLL_OFFSET + noteOffset });
    });
    return () => subscription.remove();
  }, [navigation, noteOffset]);

  function deletePlace(): void {
    // The note is queued first, so that Undo restores the place with it.
    noteForm.saveNote.flush();
    navigation.goBack();
    enqueueUndoableWrite(
      { type: 'deletePlace', placeId: place.id, placeName: place.name },
      t('place.deleted', { name: place.name }),
    );
  }

  return (
    <Screen
      isScrollable={false}
      footer={
        <>
          {isJustSaved && <ReviewNextButton />}
          <DirectionsButton destination={place} />
        </>
      }
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event =>
          setIsMapHidden(event.nativeEvent.contentOffset.y > DETAILS_SCROLL_OFFSET)
        }
      >
        <Touchable
          accessibilityLabel={t('place.showOnMap')}
          onPress={() =>
            navigation.popTo('Tabs', { screen: 'Map', params: { focusPlaceIds: [place.id] } })
          }
        >
          <MapSnippet markers={[buildPlaceMarker(place)]} style={styles.map} />
        </Touchable>
        <View style={styles.sheet}>
          <SyncBanner />
          <View style={styles.details}>
            <View style={styles.heading}>
              <Text
                role="heading"
                variant={place.name.length > MAX_TITLE_LENGTH ? 'section' : 'title'}
              >
                {place.name}
              </Text>
              <Text color="textMuted" selectable>
                {joinDetails(formatCuisine(place), formatVenueAddress(place))}
              </Text>
            </View>
            <VisitStateToggle place={place} />
            {firstSource && <SourceCard place={place} source={firstSource} />}
            <ListMembership placeId={place.id} />
            <View onLayout={event => setNoteOffset(event.nativeEvent.layout.y)}>
              <NoteField {...noteForm} />
            </View>
            {otherSources.length > 0 && (
              <Section title={t('place.otherSources')}>
                {otherSources.map(source => (
                  <SourceCard key={source.id} place={place} source={source} />
                ))}
              </Section>
            )}
            <VenueFacts place={place} />
          </View>
        </View>
      </ScrollView>
      <PlaceToolbar place={place} isOpaque={isMapHidden} onDelete={deletePlace} />
    </Screen>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    map: { height: MAP_HEIGHT, borderRadius: 0 },
    sheet: {
      marginTop: -radii.sheet,
      paddingTop: 20,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.background,
    },
    details: { padding: spacing.lg, paddingTop: 0, gap: spacing.md },
    heading: { gap: spacing.xs },
  });
