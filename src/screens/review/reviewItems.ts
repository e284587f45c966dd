import type { Mention } from '../../api/schema';
import type { MapMarker } from '../../services/map';
import type { VenueChoice } from '../venueSearch/venueChoice';

/** A Candidate, or, without `confidence`, a choice from Manual search. */
export interface ReviewOption extends VenueChoice {
  confidence?: number;
}

/** The user's decision about one Mention. */
export interface ReviewItem {
  options: ReviewOption[];
  /** The option to save; null leaves the Mention out. */
  selectedOption: ReviewOption | null;
  isConfident: boolean;
}

/** A result of Manual search. It answers the item at `itemIndex`, or adds an item without one. */
export interface ManualChoice {
  choice: VenueChoice;
  itemIndex?: number;
}

/** Preselects each confident Mention, and the only Candidate of a Source that has just one. */
export function createReviewItems(mentions: Mention[]): ReviewItem[] {
  return mentions.map(({ candidates, isConfident }) => {
    const isOnlyCandidate = mentions.length === 1 && candidates.length === 1;
    const selectedOption = isConfident || isOnlyCandidate ? (candidates[0] ?? null) : null;
    return { options: candidates, selectedOption, isConfident };
  });
}

export function selectOption(
  items: ReviewItem[],
  itemIndex: number,
  selectedOption: ReviewOption | null,
): ReviewItem[] {
  return items.map((item, index) => (index === itemIndex ? { ...item, selectedOption } : item));
}

function findSameOption(
  { options }: ReviewItem,
  { externalRef }: VenueChoice,
): ReviewOption | undefined {
  return externalRef ? options.find(option => option.externalRef === externalRef) : undefined;
}

export function applyManualChoice(
  items: ReviewItem[],
  { choice, itemIndex }: ManualChoice,
): ReviewItem[] {
  const targetIndex =
    itemIndex ?? items.findIndex(item => item.selectedOption === findSameOption(item, choice));
  const target = items[targetIndex];
  if (!target) return [...items, { options: [choice], selectedOption: choice, isConfident: true }];

  const sameOption = findSameOption(target, choice);
  const updatedItem = sameOption
    ? { ...target, selectedOption: sameOption }
    : { options: [choice, ...target.options], selectedOption: choice, isConfident: true };
  return items.map(item => (item === target ? updatedItem : item));
}

export function listSelectedOptions(items: ReviewItem[]): ReviewOption[] {
  return items.flatMap(({ selectedOption }) => selectedOption ?? []);
}

/** Numbers `options` from 1. A null takes a number but has no marker. */
export function listNumberedMarkers(options: (ReviewOption | null)[]): MapMarker[] {
  return options.flatMap((option, index) => {
    if (!option) return [];
    const { name, lat, lon } = option;
    return {
      id: String(index),
      lat,
      lon,
      appearance: { kind: 'number', number: index + 1 },
      accessibilityLabel: name,
    };
  });
}
