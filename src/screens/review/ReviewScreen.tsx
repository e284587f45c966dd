import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Source } from '../../api/schema';
import { useSource } from '../../api/sources/sourceQueries';
import { isWaitingForUser } from '../../api/sources/sourceStatus';
import { useServerId } from '../../api/writeHooks';
import { LoadingState } from '../../components/common/LoadingState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ReviewForm } from './components/ReviewForm';
import { SourceOutcome } from './components/SourceOutcome';
import {
  applyManualChoice,
  createReviewItems,
  selectOption,
  type ManualChoice,
  type ReviewItem,
} from './reviewItems';

type Props = StaticScreenProps<{ sourceId: string; manualChoice?: ManualChoice }>;

export function ReviewScreen({ route }: Props): ReactElement {
  const query = useSource(useServerId(route.params.sourceId));
  if (!query.data) {
    return (
      <Screen header={<Header />}>
        <LoadingState query={query} />
      </Screen>
    );
  }
  return (
    <SourceReview
      key={query.data.id}
      source={query.data}
      manualChoice={route.params.manualChoice}
    />
  );
}

function SourceReview({
  source,
  manualChoice,
}: {
  source: Source;
  manualChoice?: ManualChoice;
}): ReactElement {
  // Until the user edits them, the items follow the source, which may still be in progress.
  const [editedItems, setEditedItems] = useState<ReviewItem[]>();
  const items = editedItems ?? createReviewItems(isWaitingForUser(source) ? source.mentions : []);

  const [appliedChoice, setAppliedChoice] = useState<ManualChoice>();
  if (manualChoice && manualChoice !== appliedChoice) {
    setAppliedChoice(manualChoice);
    setEditedItems(applyManualChoice(items, manualChoice));
  }

  if (items.length === 0) return <SourceOutcome source={source} />;
  return (
    <ReviewForm
      source={source}
      items={items}
      onSelect={(itemIndex, option) => setEditedItems(selectOption(items, itemIndex, option))}
      // Keeps the form on screen while the confirmed source turns `saved`.
      onSaveStart={() => setEditedItems(items)}
    />
  );
}
